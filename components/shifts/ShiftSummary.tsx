import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FigureTile } from '@/components/ui/FigureTile';
import { ItemRow, type ItemRowProps } from '@/components/ui/ItemRow';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFatigue } from '@/hooks/fatigue/useFatigue';
import { useRecordList } from '@/hooks/sync/useRecords';
import { summariseShift } from '@/server/src/domain/shifts';
import type { Shift } from '@/services/api/generated/api.schemas';
import { formatDuration } from '@/utils/dateFormat';
import { formatNumber } from '@/utils/textFormat';

function DurationRow({ minutes, ...rowProps }: ItemRowProps & { minutes: number }): ReactNode {
  return <ItemRow {...rowProps} trailing={<Text variant="item">{formatDuration(minutes)}</Text>} />;
}

export function ShiftSummary({ shift }: { shift: Shift }): ReactNode {
  const { events, now } = useFatigue(shift.driverId);
  const summary = summariseShift({ shift, jobs: useRecordList('jobs'), events, now });
  return (
    <>
      <Row>
        <FigureTile icon="cube" label="Loads" value={formatNumber(summary.loadCount)} />
        <FigureTile
          icon="scale"
          tone="success"
          label="Delivered"
          value={`${formatNumber(summary.deliveredTonnes)} t`}
        />
      </Row>
      <Card>
        <DurationRow icon="time-outline" title="Work" minutes={summary.workMinutes} />
        <Divider />
        <DurationRow icon="cafe-outline" tone="info" title="Rest" minutes={summary.restMinutes} />
        <Divider />
        <DurationRow
          icon="hourglass-outline"
          tone="warning"
          title="Waiting"
          detail="Included in work"
          minutes={summary.waitMinutes}
        />
      </Card>
    </>
  );
}
