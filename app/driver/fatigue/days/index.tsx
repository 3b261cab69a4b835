import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { WorkDayCard } from '@/components/fatigue/WorkDayCard';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { HISTORY_DAY_COUNT, useWorkDays } from '@/hooks/fatigue/useWorkDays';
import { formatDuration } from '@/utils/dateFormat';
import { formatCount } from '@/utils/textFormat';

export default function WorkDaysRoute(): ReactNode {
  const days = useWorkDays();
  const workedDayCount = days.filter((day) => day.workIntervals.length > 0).length;
  const workMinutes = days.reduce((total, day) => total + day.workMinutes, 0);
  const subtitle = `${formatDuration(workMinutes)} of work on ${formatCount(workedDayCount, 'day')}`;

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader
          title={`Last ${HISTORY_DAY_COUNT} days`}
          subtitle={workedDayCount > 0 ? subtitle : undefined}
        />
      }
    >
      <List
        data={workedDayCount > 0 ? days : []}
        renderItem={({ item }) => (
          <WorkDayCard day={item} onPress={() => router.push(`/driver/fatigue/days/${item.id}`)} />
        )}
        ListEmptyComponent={
          <FirstSyncState>
            <EmptyState
              icon="calendar-outline"
              title="No work logged"
              message="Your days appear here once you start a shift."
            />
          </FirstSyncState>
        }
      />
    </Screen>
  );
}
