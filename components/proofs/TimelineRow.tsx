import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { borderWidths, spacing } from '@/constants/theme';
import { useInstantFormatter } from '@/hooks/reports/useInstantFormatter';
import { useRecord } from '@/hooks/sync/useRecords';
import { createStylesHook } from '@/hooks/useTheme';
import type { TimelineEntry } from '@/services/reports/timelineEntry';
import { joinDetails } from '@/utils/textFormat';

export function TimelineRow({
  entry,
  isLast,
}: {
  entry: TimelineEntry;
  isLast: boolean;
}): ReactNode {
  const styles = useStyles();
  const author = useRecord('users', entry.authorId);
  const formatInstant = useInstantFormatter();
  return (
    <Row accessible align="stretch">
      <Column gap="none" align="center">
        <Tile round icon={entry.icon} tone={entry.tone} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column grow gap="xxs" style={!isLast && styles.text}>
        <Text variant="label">{entry.title}</Text>
        <Text variant="caption" color="muted">
          {joinDetails(formatInstant(entry.at), author?.name)}
        </Text>
        {entry.details.filter(Boolean).map((detail, index) => (
          <Text key={index}>{detail}</Text>
        ))}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    connector: { flex: 1, width: borderWidths.strong, backgroundColor: colors.border },
    text: { paddingBottom: spacing.md },
  }),
);
