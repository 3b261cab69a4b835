import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { LoadingState } from '@/components/ui/LoadingState';
import { spacing } from '@/constants/theme';
import type { RowSource } from '@/hooks/reports/usePagedRows';

interface PagedListProps<Row> {
  source: RowSource<Row>;
  renderRow: (row: Row) => ReactNode;
  header?: ReactNode;
  emptyState: ReactNode;
}

/** A list of server rows that loads the next page as the user nears the end. */
export function PagedList<Row extends { id: string }>({
  source: { rows, error, retry, loadNextPage },
  renderRow,
  header,
  emptyState,
}: PagedListProps<Row>): ReactNode {
  const isIncomplete = rows === undefined || loadNextPage !== undefined;
  return (
    <List
      data={rows ?? []}
      renderItem={({ item }) => <>{renderRow(item)}</>}
      onEndReached={loadNextPage}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListFooterComponent={
        <Column style={loadNextPage && styles.footer}>
          {isIncomplete && <LoadingState error={error} onRetry={retry} />}
          {rows?.length === 0 && emptyState}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
