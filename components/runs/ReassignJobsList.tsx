import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkCard } from '@/components/ui/LinkCard';
import { List, ListToolbar } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useBoard } from '@/hooks/board/useBoard';
import { useBoardDate } from '@/hooks/board/useBoardDate';
import { useDriverWarning } from '@/hooks/board/useDriverWarning';
import { useSession } from '@/hooks/session/useSession';
import { useSaveAction } from '@/hooks/useSaveAction';
import { isJobInProgress } from '@/server/src/domain/jobs';
import type { Job } from '@/services/api/generated/api.schemas';
import type { BoardDriver } from '@/services/board/board';
import { describeWorkload } from '@/services/board/driverStatus';
import { generateId } from '@/utils/ids';
import { matchesSearch } from '@/utils/search';
import { formatCount, joinDetails } from '@/utils/textFormat';
import { showToast } from '@/utils/toast';

interface DriverOptionProps {
  driver: BoardDriver;
  onPress: () => void;
}

function DriverOption({ driver, onPress }: DriverOptionProps): ReactNode {
  const { name, shift, rego, run } = driver;
  const warning = useDriverWarning(driver);
  return (
    <LinkCard
      icon="person-outline"
      tone={shift && !warning ? 'success' : 'neutral'}
      title={name}
      detail={joinDetails(shift && !warning && 'On shift', rego, describeWorkload(run))}
      trailing={warning && <Badge tone="danger" label={warning} />}
      onPress={onPress}
    />
  );
}

interface ReassignJobsListProps {
  /** Jobs of one run, in run order. */
  jobs: Job[];
  onDone: () => void;
}

/** The content of a tall Sheet: choosing a driver moves `jobs` to the end of that run. */
export function ReassignJobsList({ jobs, onDone }: ReassignJobsListProps): ReactNode {
  const { outbox } = useSession();
  const [query, setQuery] = useState('');
  const currentDriverId = jobs[0]?.driverId;
  const board = useBoard(useBoardDate(jobs[0]?.serviceDate));
  const drivers = board.drivers
    .filter(({ id, isAssignable }) => isAssignable && id !== currentDriverId)
    .filter(({ name, rego }) => matchesSearch(query, [name, rego]));

  const reassignJobs = useSaveAction(async (driver: BoardDriver | null) => {
    const jobIds = jobs.map((job) => job.id);
    const driverId = driver?.id ?? null;
    await outbox.enqueue('jobReassignment', { id: generateId(), jobIds, driverId });
    const runName = driver?.name ?? 'Unassigned';
    showToast('success', `${formatCount(jobIds.length, 'job')} moved to ${runName}`);
    onDone();
  });

  const unassignedOption = (
    <LinkCard
      icon="cube-outline"
      tone="info"
      title="Unassigned"
      detail="Choose a driver later"
      onPress={() => reassignJobs(null)}
    />
  );

  return (
    <>
      <ListToolbar>
        {jobs.some(isJobInProgress) && (
          <Text color="muted">A started job keeps its progress, docket and photos.</Text>
        )}
        <SearchField placeholder="Search by driver or rego" value={query} onChange={setQuery} />
      </ListToolbar>
      <List
        data={drivers}
        renderItem={({ item }) => <DriverOption driver={item} onPress={() => reassignJobs(item)} />}
        ListHeaderComponent={currentDriverId && query === '' ? unassignedOption : null}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<EmptyState icon="search-outline" title="No drivers found" />}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
