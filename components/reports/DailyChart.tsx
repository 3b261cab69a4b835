import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { borderWidths, sizes, spacing, type ColorName } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { countRangeDays } from '@/server/src/domain/reports';
import { addDays, parseInZone } from '@/utils/dateFormat';
import type { DateRange } from '@/utils/dateRange';
import { formatNumber } from '@/utils/textFormat';

/** Beyond this, only the first and last day are labelled. */
const MAX_LABELLED_DAYS = 7;
const MAX_BAR_HEIGHT = sizes.emblem;

interface DailyChartProps {
  title: string;
  unit: string;
  color: ColorName;
  range: DateRange;
  /** A day of `range` without an entry has the value 0. */
  values: { date: string; value: number }[];
}

function formatDate(date: string, format: string): string {
  return parseInZone(date, 'utc').toFormat(format);
}

function AxisLabel({ text, grow }: { text: string; grow?: boolean }): ReactNode {
  return (
    <Text grow={grow} variant="small" color="muted" align="center" allowFontScaling={false}>
      {text}
    </Text>
  );
}

export function DailyChart({ title, unit, color, range, values }: DailyChartProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const peakValue = Math.max(0, ...values.map(({ value }) => value));
  const peak = values.find(({ value }) => value === peakValue);
  if (!peak || peakValue === 0) return null;

  const dates = Array.from({ length: countRangeDays(range) }, (_, index) =>
    addDays(range.from, index),
  );
  const valuesByDate = new Map(values.map(({ date, value }) => [date, value]));
  const isLabelled = dates.length <= MAX_LABELLED_DAYS;
  const peakText = `Peak ${formatNumber(peakValue)} ${unit} · ${formatDate(peak.date, 'd LLL')}`;

  return (
    <Card padding="md">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="item">{title}</Text>
        <Text variant="caption" color="muted">
          {peakText}
        </Text>
      </Row>
      <Column
        accessible
        role="img"
        aria-label={`Chart of ${title.toLowerCase()}. ${peakText}`}
        gap="xs"
      >
        <Row gap="none" align="flex-end" style={styles.plot}>
          {dates.map((date) => {
            const value = valuesByDate.get(date) ?? 0;
            return (
              <Column key={date} grow gap="xxs" align="center">
                {isLabelled && value > 0 && <AxisLabel text={formatNumber(Math.round(value))} />}
                <View
                  style={[
                    styles.bar,
                    { height: (value / peakValue) * MAX_BAR_HEIGHT, backgroundColor },
                  ]}
                />
              </Column>
            );
          })}
        </Row>
        <Row gap="none" justify="space-between">
          {(isLabelled ? dates : [range.from, range.to]).map((date) => (
            <AxisLabel
              key={date}
              grow={isLabelled}
              text={formatDate(date, isLabelled ? 'ccc d' : 'd LLL')}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    plot: { borderBottomWidth: borderWidths.regular, borderColor: colors.border },
    bar: {
      width: '70%',
      maxWidth: sizes.touchTarget,
      borderTopLeftRadius: spacing.xxs,
      borderTopRightRadius: spacing.xxs,
    },
  }),
);
