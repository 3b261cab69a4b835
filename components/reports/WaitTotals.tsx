import type { ReactNode } from 'react';
import { FigureTile } from '@/components/ui/FigureTile';
import { Row } from '@/components/ui/Layout';
import type { WaitSummary } from '@/services/api/generated/api.schemas';
import { formatDuration } from '@/utils/dateFormat';
import type { DateRange } from '@/utils/dateRange';
import { DailyChart } from './DailyChart';
import { formatDecimalHours } from './reportFormat';

export function WaitTotals({
  summary,
  range,
}: {
  summary: WaitSummary;
  range: DateRange;
}): ReactNode {
  const { waitCount, totalMinutes, days } = summary;
  return (
    <>
      <Row gap="sm">
        <FigureTile
          icon="hourglass"
          tone="warning"
          label="Total waiting"
          value={formatDecimalHours(totalMinutes)}
        />
        <FigureTile
          icon="time"
          label="Average wait"
          value={formatDuration(totalMinutes / waitCount)}
        />
      </Row>
      <DailyChart
        title="Average minutes"
        unit="min"
        color="warning"
        range={range}
        values={days.map((day) => ({
          date: day.date,
          value: Math.round(day.totalMinutes / day.waitCount),
        }))}
      />
    </>
  );
}
