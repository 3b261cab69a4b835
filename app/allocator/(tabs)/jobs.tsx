import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { JobListCard } from '@/components/jobs/JobListCard';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useRecordList } from '@/hooks/sync/useRecords';

export default function JobsRoute(): ReactNode {
  const jobs = [...useRecordList('jobs')].sort((first, second) =>
    second.updatedAt.localeCompare(first.updatedAt),
  );
  return (
    <Screen scrollable={false} header={<TabHeader title="Jobs" subtitle="Latest activity first" />}>
      <List
        data={jobs}
        renderItem={({ item }) => (
          <JobListCard job={item} onPress={() => router.push(`/allocator/jobs/${item.id}`)} />
        )}
        ListEmptyComponent={
          <FirstSyncState>
            <EmptyState icon="cube-outline" title="No jobs yet" />
          </FirstSyncState>
        }
      />
    </Screen>
  );
}
