import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { JobListCard } from '@/components/jobs/JobListCard';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateRangeField } from '@/components/ui/DateRangeField';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { List, ListToolbar } from '@/components/ui/List';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useJobSearch } from '@/hooks/jobs/useJobSearch';
import { useToday } from '@/hooks/useClock';
import type { JobStatusFilter } from '@/server/src/domain/jobSearch';
import type { DateRange } from '@/utils/dateRange';
import { openNewJob } from '@/utils/runNavigation';

const STATUS_OPTIONS: { value: JobStatusFilter | undefined; label: string }[] = [
  { value: undefined, label: 'All' },
  { value: 'unassigned', label: 'Unassigned' },
  { value: 'planned', label: 'Planned' },
  { value: 'in_progress', label: 'Under way' },
  { value: 'completed', label: 'Completed' },
  { value: 'cancelled', label: 'Cancelled' },
];

function NoJobs({ isFiltered, onAdd }: { isFiltered: boolean; onAdd: () => void }): ReactNode {
  return (
    <FirstSyncState>
      {isFiltered ? (
        <EmptyState
          icon="search-outline"
          title="No matching jobs"
          message="Try other dates or another status. A full job or docket number is found on any date."
        />
      ) : (
        <EmptyState
          icon="cube-outline"
          title="No jobs on these dates"
          message="Add one, or choose other dates."
          action={{ label: 'Add a job', icon: 'add', onPress: onAdd }}
        />
      )}
    </FirstSyncState>
  );
}

export default function JobsRoute(): ReactNode {
  const today = useToday();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<JobStatusFilter>();
  const [chosenRange, setChosenRange] = useState<DateRange>();
  const range = chosenRange ?? { from: today, to: today };
  const { jobs, isLoading, isOffline, error, loadNextPage, retry } = useJobSearch({
    ...range,
    query,
    status,
  });
  const isIncomplete = !isOffline && (isLoading || Boolean(error));
  const openJobEditor = (): void => openNewJob(null, range.from > today ? range.from : today);

  return (
    <Screen
      scrollable={false}
      header={
        <TabHeader
          title="Jobs"
          subtitle={isOffline ? 'Searching only the jobs on this phone' : 'Latest first'}
          trailing={<IconButton tinted icon="add" label="Add job" onPress={openJobEditor} />}
        />
      }
    >
      <ListToolbar>
        <SearchField
          placeholder="Job, docket, customer, rego, driver"
          value={query}
          onChange={setQuery}
        />
      </ListToolbar>
      <List
        data={jobs}
        renderItem={({ item }) => (
          <JobListCard job={item} onPress={() => router.push(`/allocator/jobs/${item.id}`)} />
        )}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <Column style={styles.filters}>
            <SyncBanner />
            <DateRangeField value={range} onChange={setChosenRange} />
            <ChipGroup
              scrollable
              label="Status"
              options={STATUS_OPTIONS}
              value={status}
              onChange={setStatus}
            />
          </Column>
        }
        ListFooterComponent={
          <Column style={jobs.length > 0 && styles.footer}>
            {isIncomplete && <LoadingState error={error} onRetry={retry} />}
            {!isIncomplete && jobs.length === 0 && (
              <NoJobs isFiltered={Boolean(query || status)} onAdd={openJobEditor} />
            )}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
