import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { FigureTile } from '@/components/ui/FigureTile';
import { Column, Row } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { ImportPreview, ImportRow } from '@/services/api/generated/api.schemas';
import { formatCount, formatNumber, joinWithAnd } from '@/utils/textFormat';
import { ImportRowCard } from './ImportRowCard';

function hasProblem({ status }: ImportRow): boolean {
  return status === 'invalid' || status === 'misaligned' || status === 'repeated';
}

/** Lists the rows with problems first. */
export function ImportPreviewList({ preview }: { preview: ImportPreview }): ReactNode {
  const { rows, ignoredHeadings } = preview;
  const problemRows = rows.filter(hasProblem);
  const validRows = rows.filter((row) => !hasProblem(row));
  const newCount = rows.filter(({ status }) => status === 'new').length;

  const summary = (
    <Column style={styles.summary}>
      <Row gap="sm">
        <FigureTile tone="success" icon="add" label="To add" value={formatNumber(newCount)} />
        <FigureTile
          icon="checkmark"
          label="Unchanged"
          value={formatNumber(validRows.length - newCount)}
        />
        <FigureTile
          tone="danger"
          icon="alert"
          label="To fix"
          value={formatNumber(problemRows.length)}
        />
      </Row>
      {ignoredHeadings.length > 0 && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          title={`${formatCount(ignoredHeadings.length, 'column')} left out`}
          message={joinWithAnd(ignoredHeadings)}
        />
      )}
      {problemRows.length > 0 && (
        <Text color="muted">
          Rows to fix are skipped. Correct the file and import it again; nothing is added twice.
        </Text>
      )}
    </Column>
  );

  return (
    <List
      // The rows are not controls, so a hardware keyboard needs the list itself to take focus.
      tabIndex={0}
      data={[...problemRows, ...validRows].map((row) => ({ id: String(row.rowNumber), row }))}
      renderItem={({ item }) => <ImportRowCard row={item.row} />}
      ListHeaderComponent={summary}
    />
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: spacing.md } });
