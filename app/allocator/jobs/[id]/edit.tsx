import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EditJobScreen } from '@/components/jobEditor/EditJobScreen';
import { StackHeader } from '@/components/ui/Headers';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useJobQuery } from '@/hooks/jobs/useJobQuery';
import { useUnsyncedItems } from '@/hooks/sync/useSyncStatus';
import { hasEntity } from '@/services/sync/outboxItem';

export default function EditJobRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: job, error, refetch } = useJobQuery(id);
  const failedItem = useUnsyncedItems()
    .filter((item) => hasEntity(item, 'jobEdit'))
    .find((item) => item.failure && item.payload.jobId === id);

  // An earlier edit can be refused while the form is open. A new key rebuilds the form to include it.
  const [formKey, setFormKey] = useState(failedItem?.id);
  if (failedItem && failedItem.id !== formKey) setFormKey(failedItem.id);

  if (!job) {
    return (
      <Screen header={<StackHeader title="Edit job" />}>
        <LoadingState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return <EditJobScreen key={formKey} job={job} failedItem={failedItem} />;
}
