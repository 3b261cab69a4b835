import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { FigureTile } from '@/components/ui/FigureTile';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { UNIT_LABELS } from '@/constants/jobLabels';
import { formatMeasurement } from '@/server/src/domain/quantities';
import { sumTonnes } from '@/server/src/domain/reports';
import type { LoadSummary } from '@/services/api/generated/api.schemas';
import type { DateRange } from '@/utils/dateRange';
import { formatNumber } from '@/utils/textFormat';
import { DailyChart } from './DailyChart';

export function LoadTotals({
  summary,
  range,
}: {
  summary: LoadSummary;
  range: DateRange;
}): ReactNode {
  const { loadCount, totals, days } = summary;
  const tonnesText = sumTonnes(totals).toLocaleString('en-AU');
  return (
    <>
      <Row gap="sm">
        <FigureTile icon="cube" label="Loads" value={formatNumber(loadCount)} />
        <FigureTile icon="speedometer" tone="success" label="Tonnes" value={tonnesText} />
      </Row>
      {totals.some(({ unit }) => unit !== 't') && (
        <Card padding="md" gap="sm">
          <Text variant="item">Totals per unit</Text>
          {totals.map((total) => (
            <DetailRow
              key={total.unit}
              label={UNIT_LABELS[total.unit]}
              value={formatMeasurement(total)}
            />
          ))}
        </Card>
      )}
      <DailyChart
        title="Tonnes per day"
        unit="t"
        color="primary"
        range={range}
        values={days.map(({ date, tonnes }) => ({ date, value: tonnes }))}
      />
    </>
  );
}
