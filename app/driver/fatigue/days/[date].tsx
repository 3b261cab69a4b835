import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FatigueLog } from '@/components/fatigue/FatigueLog';
import { WorkDayCard } from '@/components/fatigue/WorkDayCard';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { HISTORY_DAY_COUNT, useWorkDays } from '@/hooks/fatigue/useWorkDays';

export default function WorkDayRoute(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  const day = useWorkDays().find(({ id }) => id === date);
  const header = <StackHeader title="Work and rest" />;

  if (!day) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="calendar-outline"
          title={`Not in the last ${HISTORY_DAY_COUNT} days`}
          message="Ask your office for older records."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          variant="outline"
          icon="create-outline"
          label="Correct this day"
          onPress={() => router.push({ pathname: '/driver/fatigue/correction', params: { date } })}
        />
      }
    >
      <FirstSyncState>
        <WorkDayCard day={day} />
        <FatigueLog day={day} />
      </FirstSyncState>
    </Screen>
  );
}
