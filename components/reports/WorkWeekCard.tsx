import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ItemRow } from '@/components/ui/ItemRow';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTimeZone } from '@/hooks/session/useAccount';
import { countRangeDays } from '@/server/src/domain/reports';
import type { WorkBreach, WorkDay, WorkWeek } from '@/services/api/generated/api.schemas';
import { formatDuration, formatTimeRange, parseInZone } from '@/utils/dateFormat';
import { formatPeriod } from '@/utils/fatigueFormat';
import { joinDetails } from '@/utils/textFormat';

const DAYS_PER_WEEK = 7;

function describeBreach({ cause, limit }: WorkBreach): string {
  const rule =
    cause === 'max_work'
      ? `Over ${formatDuration(limit.maxWorkMinutes)} of work`
      : `No ${formatDuration(limit.restMinutes)} rest`;
  return `${rule} in ${formatPeriod(limit.periodMinutes)}`;
}

function formatRest(restMinutes: number): string {
  return restMinutes > 0 ? `${formatDuration(restMinutes)} rest on shift` : 'No rest on shift';
}

function WorkDayRow({ day }: { day: WorkDay }): ReactNode {
  const timeZone = useTimeZone();
  return (
    <Column gap="sm">
      <Divider />
      <Row align="flex-start">
        <Column grow gap="none">
          <Text variant="label">{parseInZone(day.date, 'utc').toFormat('ccc d LLL')}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(...day.regos, formatRest(day.restMinutes))}
          </Text>
          {day.correctionReasons.map((reason) => (
            <Text key={reason} variant="caption" color="warningText">
              Time added afterwards: {reason}
            </Text>
          ))}
        </Column>
        <Text variant="label">{formatDuration(day.workMinutes)}</Text>
      </Row>
      {day.breaches.map((breach, index) => (
        <Banner
          key={index}
          tone="danger"
          icon="alert-circle"
          title={describeBreach(breach)}
          message={`Kept working ${formatTimeRange(breach.startAt, breach.endAt, timeZone)}`}
        />
      ))}
    </Column>
  );
}

export function WorkWeekCard({ week }: { week: WorkWeek }): ReactNode {
  const monday = parseInZone(week.from, 'utc').startOf('week');
  const isPartial = countRangeDays(week) < DAYS_PER_WEEK;
  return (
    <Card padding="md" gap="sm">
      <ItemRow
        icon="calendar-outline"
        title={`${isPartial ? 'Part week' : 'Week'} of ${monday.toFormat('d LLL')}`}
        detail={formatRest(week.restMinutes)}
        trailing={<Text variant="item">{formatDuration(week.workMinutes)}</Text>}
      />
      {week.days.map((day) => (
        <WorkDayRow key={day.date} day={day} />
      ))}
    </Card>
  );
}
