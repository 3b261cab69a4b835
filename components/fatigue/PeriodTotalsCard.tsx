import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { PeriodTotal } from '@/server/src/domain/fatiguePeriods';
import { FIRST_WARNING_MINUTES } from '@/server/src/domain/fatigueWarnings';
import { formatHoursAndMinutes, formatPeriod, type FatigueTone } from '@/utils/fatigueFormat';

const LEADING_LIMIT_COUNT = 2;

function getTotalTone({ limit, workMinutes }: PeriodTotal): FatigueTone {
  const remainingMinutes = limit.maxWorkMinutes - workMinutes;
  if (remainingMinutes <= 0) return 'danger';
  return remainingMinutes <= FIRST_WARNING_MINUTES ? 'warning' : 'success';
}

/** The collapsed card holds the first limits, those that block, and any that is nearly reached. */
function isProminent(total: PeriodTotal, index: number): boolean {
  const isNearlyReached = getTotalTone(total) !== 'success';
  return index < LEADING_LIMIT_COUNT || total.limit.action === 'block' || isNearlyReached;
}

function PeriodTotalRow({ total }: { total: PeriodTotal }): ReactNode {
  const { limit, workMinutes } = total;
  const period = formatPeriod(limit.periodMinutes);
  return (
    <Column gap="xs">
      <Row>
        <Text grow>In {period}</Text>
        <Text variant="label">
          {formatHoursAndMinutes(workMinutes)} of {formatHoursAndMinutes(limit.maxWorkMinutes)}
        </Text>
      </Row>
      <ProgressBar
        label={`Work in ${period}`}
        ratio={workMinutes / limit.maxWorkMinutes}
        color={getTotalTone(total)}
      />
    </Column>
  );
}

export function PeriodTotalsCard({ totals }: { totals: PeriodTotal[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const prominentTotals = totals.filter(isProminent);
  if (totals.length === 0) return null;
  return (
    <Card gap="lg">
      {(isExpanded ? totals : prominentTotals).map((total) => (
        <PeriodTotalRow key={totals.indexOf(total)} total={total} />
      ))}
      {prominentTotals.length < totals.length && (
        <Row style={styles.toggle}>
          <Button
            size="compact"
            variant="text"
            label={isExpanded ? 'Fewer limits' : 'All limits'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Aligns the label with the rows above; the touch target extends into the card's padding.
  toggle: { marginVertical: -spacing.md, marginLeft: -spacing.xs },
});
