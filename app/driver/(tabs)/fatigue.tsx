import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CorrectionLink } from '@/components/fatigue/CorrectionLink';
import { FatigueChecklistBanner } from '@/components/fatigue/FatigueChecklistBanner';
import { FatigueGaugeCard } from '@/components/fatigue/FatigueGaugeCard';
import { FatigueHeader } from '@/components/fatigue/FatigueHeader';
import { PeriodTotalsCard } from '@/components/fatigue/PeriodTotalsCard';
import { ShiftActions } from '@/components/fatigue/ShiftActions';
import { WorkDayCard } from '@/components/fatigue/WorkDayCard';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { TabHeader } from '@/components/ui/Headers';
import { LinkCard } from '@/components/ui/LinkCard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFatigue } from '@/hooks/fatigue/useFatigue';
import { HISTORY_DAY_COUNT, useWorkDays } from '@/hooks/fatigue/useWorkDays';
import { useSession } from '@/hooks/session/useSession';
import { useAreRecordsLoaded } from '@/hooks/sync/useRecords';

export default function FatigueRoute(): ReactNode {
  const fatigue = useFatigue(useSession().userId);
  const [today] = useWorkDays(1);
  const isLoaded = useAreRecordsLoaded();

  if (!isLoaded) {
    return (
      <Screen header={<TabHeader title="Fatigue" />}>
        <FirstSyncState />
      </Screen>
    );
  }
  return (
    <Screen
      header={<FatigueHeader fatigue={fatigue} />}
      footer={<ShiftActions status={fatigue.status} />}
    >
      <SyncBanner />
      <FatigueChecklistBanner />
      <FatigueGaugeCard fatigue={fatigue} />
      <PeriodTotalsCard totals={fatigue.totals} />
      {today && (
        <WorkDayCard day={today} onPress={() => router.push(`/driver/fatigue/days/${today.id}`)} />
      )}
      <LinkCard
        icon="calendar-outline"
        title={`Last ${HISTORY_DAY_COUNT} days`}
        detail="Your work and rest, day by day"
        onPress={() => router.push('/driver/fatigue/days')}
      />
      {fatigue.events.length > 0 && <CorrectionLink />}
      <Text variant="caption" color="muted">
        This is not an approved electronic work diary. Night rests and two-up driving are not
        checked. Keep your work diary where the law requires one.
      </Text>
    </Screen>
  );
}
