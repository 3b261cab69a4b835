import type { ReactNode } from 'react';
import { FigureTile } from '@/components/ui/FigureTile';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/utils/textFormat';
import { formatDecimalHours } from './reportFormat';

/** `parts` are the drivers of the report, or the weeks of one driver. */
export function WorkTotals({
  parts,
}: {
  parts: { workMinutes: number; breachCount: number }[];
}): ReactNode {
  if (parts.length === 0) return null;
  const workMinutes = parts.reduce((sum, part) => sum + part.workMinutes, 0);
  const breachCount = parts.reduce((sum, part) => sum + part.breachCount, 0);
  return (
    <>
      <Row gap="sm">
        <FigureTile icon="time" label="Work" value={formatDecimalHours(workMinutes)} />
        <FigureTile
          icon={breachCount > 0 ? 'alert-circle' : 'checkmark-circle'}
          tone={breachCount > 0 ? 'danger' : 'success'}
          label="Breaches"
          value={formatNumber(breachCount)}
        />
      </Row>
      <Text variant="caption" color="muted">
        Not an approved electronic work diary. Night rests and two-up driving are not checked.
      </Text>
    </>
  );
}
