import { useLocalSearchParams } from 'expo-router';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { EditJobScreen } from '@/components/jobEditor/EditJobScreen';
import { StackHeader } from '@/components/ui/Headers';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useJobQuery } from '@/hooks/jobs/useJobQuery';
import { useSession } from '@/hooks/session/useSession';
import { useUnsyncedItems } from '@/hooks/sync/useSyncStatus';
import { findRefusedJobEdit } from '@/services/jobs/jobEdits';

export default function EditJobRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { recordCache } = useSession();
  const { data: localJob, error, refetch } = useJobQuery(id);
  const serverJob = useSyncExternalStore(
    recordCache.subscribe,
    () => recordCache.getRecords().jobs[id],
  );
  const refusedEdit = findRefusedJobEdit(useUnsyncedItems(), id);
  // localJob includes the writes that refusedEdit holds back, which are not remote changes.
  const job = refusedEdit && serverJob ? serverJob : localJob;

  // An earlier edit can be refused while the form is open. A new key rebuilds the form to include it.
  const failedItemId = refusedEdit?.failedItem.id;
  const [formKey, setFormKey] = useState(failedItemId);
  if (failedItemId && failedItemId !== formKey) setFormKey(failedItemId);

  if (!job) {
    return (
      <Screen header={<StackHeader title="Edit job" />}>
        <LoadingState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return <EditJobScreen key={formKey} job={job} refusedEdit={refusedEdit} />;
}
