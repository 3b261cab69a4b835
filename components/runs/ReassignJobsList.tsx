import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ItemRowProps } from '@/components/ui/ItemRow';
import { LinkCard } from '@/components/ui/LinkCard';
import { List, ListToolbar } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useBoard } from '@/hooks/board/useBoard';
import { useBoardDate } from '@/hooks/board/useBoardDate';
import { useSession } from '@/hooks/session/useSession';
import { useSaveAction } from '@/hooks/useSaveAction';
import { isJobInProgress } from '@/server/src/domain/jobs';
import type { Job } from '@/services/api/generated/api.schemas';
import type { BoardDriver } from '@/services/board/board';
import { generateId } from '@/utils/ids';
import { matchesSearch } from '@/utils/search';
import { formatCount, joinDetails } from '@/utils/textFormat';
import { showToast } from '@/utils/toast';

interface RunOption {
  id: string;
  driverId: string | null;
  row: ItemRowProps;
}

const UNASSIGNED_OPTION: RunOption = {
  id: 'unassigned',
  driverId: null,
  row: { icon: 'cube-outline', tone: 'info', title: 'Unassigned', detail: 'Choose a driver later' },
};

function buildDriverOption({ id, name, shift, rego, run }: BoardDriver): RunOption {
  const jobCount = run.unfinishedJobs.length;
  const workload = jobCount > 0 ? `${formatCount(jobCount, 'job')} to do` : 'Nothing to do';
  return {
    id,
    driverId: id,
    row: {
      icon: 'person-outline',
      tone: shift ? 'success' : 'neutral',
      title: name,
      detail: joinDetails(shift && 'On shift', rego, workload),
    },
  };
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
  const { drivers } = useBoard(useBoardDate(jobs[0]?.serviceDate));
  const options = [
    UNASSIGNED_OPTION,
    ...drivers.filter((driver) => driver.isAssignable).map(buildDriverOption),
  ]
    .filter(({ driverId }) => driverId !== jobs[0]?.driverId)
    .filter(({ row }) => matchesSearch(query, [row.title, row.detail]));

  const reassignJobs = useSaveAction(async ({ driverId, row }: RunOption) => {
    const jobIds = jobs.map((job) => job.id);
    await outbox.enqueue('jobReassignment', { id: generateId(), jobIds, driverId });
    showToast('success', `${formatCount(jobIds.length, 'job')} moved to ${row.title}`);
    onDone();
  });

  return (
    <>
      <ListToolbar>
        {jobs.some(isJobInProgress) && (
          <Text color="muted">A started job keeps its progress, docket and photos.</Text>
        )}
        <SearchField placeholder="Search by driver or rego" value={query} onChange={setQuery} />
      </ListToolbar>
      <List
        data={options}
        renderItem={({ item }) => <LinkCard {...item.row} onPress={() => reassignJobs(item)} />}
        ListEmptyComponent={<EmptyState icon="search-outline" title="No drivers found" />}
      />
    </>
  );
}
