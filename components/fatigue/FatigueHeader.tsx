import type { ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { Badge } from '@/components/ui/Badge';
import { TabHeader } from '@/components/ui/Headers';
import { WORK_STATUS_BADGES } from '@/constants/fatigueLabels';
import type { Fatigue } from '@/hooks/fatigue/useFatigue';
import { useCompany } from '@/hooks/session/useAccount';
import { DEFAULT_FATIGUE_LIMITS, type FatigueLimit } from '@/server/src/domain/fatigue';
import { selectEffectiveEvents, selectEventsUntil } from '@/server/src/domain/fatigueEvents';
import { formatTimeAndDay } from '@/utils/fatigueFormat';
import { joinDetails } from '@/utils/textFormat';

function areStandardHours(limits: FatigueLimit[]): boolean {
  return (
    limits.length === DEFAULT_FATIGUE_LIMITS.length &&
    limits.every((limit, index) => shallow(limit, DEFAULT_FATIGUE_LIMITS[index]))
  );
}

export function FatigueHeader({ fatigue }: { fatigue: Fatigue }): ReactNode {
  const { fatigueLimits, timeZone } = useCompany();
  const { status, events, now } = fatigue;
  const badge = WORK_STATUS_BADGES[status];
  const changedAt = selectEffectiveEvents(selectEventsUntil(events, now)).at(-1)?.at;
  const subtitle = joinDetails(
    areStandardHours(fatigueLimits) ? 'Standard hours' : 'Company limits',
    changedAt && `${badge.label.toLowerCase()} since ${formatTimeAndDay(changedAt, timeZone, now)}`,
  );
  return <TabHeader title="Fatigue" subtitle={subtitle} trailing={<Badge {...badge} />} />;
}
