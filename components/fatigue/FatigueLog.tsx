import { Fragment, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ItemRow } from '@/components/ui/ItemRow';
import { Text } from '@/components/ui/Text';
import { FATIGUE_EVENT_LABELS } from '@/constants/fatigueLabels';
import { useFatigueEvents } from '@/hooks/fatigue/useFatigue';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/useClock';
import { selectEffectiveEvents } from '@/server/src/domain/fatigueEvents';
import type { FatigueEvent } from '@/services/api/generated/api.schemas';
import { formatTime } from '@/utils/dateFormat';
import { formatTimeAndDay } from '@/utils/fatigueFormat';
import type { WorkDay } from '@/utils/workDays';

function EventRow({
  event,
  isEffective,
}: {
  event: FatigueEvent;
  isEffective: boolean;
}): ReactNode {
  const timeZone = useTimeZone();
  const today = useToday();
  const { correctedAt, correctionReason } = event;
  const correctionBadge = correctedAt !== null && <Badge tone="warning" label="Correction" />;
  return (
    <>
      <ItemRow
        {...FATIGUE_EVENT_LABELS[event.kind]}
        tone={isEffective ? 'primary' : 'neutral'}
        detail={formatTime(event.at, timeZone)}
        trailing={isEffective ? correctionBadge : <Badge tone="neutral" label="Replaced" />}
      />
      {correctedAt !== null && (
        <Text color="muted">
          You added this at {formatTimeAndDay(correctedAt, timeZone, today)}: {correctionReason}
        </Text>
      )}
    </>
  );
}

/** Every entry of a day, including those that a correction has replaced. */
export function FatigueLog({ day }: { day: WorkDay }): ReactNode {
  const events = useFatigueEvents(useSession().userId);
  const effectiveEvents = new Set(selectEffectiveEvents(events));
  const dayEvents = events.filter(
    ({ at }) => Date.parse(at) >= day.startMs && Date.parse(at) < day.endMs,
  );
  return (
    <Card>
      {dayEvents.length === 0 && <Text color="muted">Nothing was logged on this day.</Text>}
      {dayEvents.map((event, index) => (
        <Fragment key={event.id}>
          {index > 0 && <Divider />}
          <EventRow event={event} isEffective={effectiveEvents.has(event)} />
        </Fragment>
      ))}
    </Card>
  );
}
