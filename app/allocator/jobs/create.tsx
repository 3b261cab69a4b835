import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { CreateJobScreen } from '@/components/jobEditor/CreateJobScreen';
import { StackHeader } from '@/components/ui/Headers';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useJobQuery } from '@/hooks/jobs/useJobQuery';
import { useCompany, useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useRecord } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import { buildEmptyJobForm, convertPlanToForm } from '@/services/jobs/jobForm';
import { hasEntity } from '@/services/sync/outboxItem';
import { formatJobNumber } from '@/utils/jobFormat';

type CreateJobParams = Partial<Record<'driverId' | 'date' | 'copyFrom' | 'failedItemId', string>>;

function DuplicateJobScreen({ jobId }: { jobId: string }): ReactNode {
  const { data: job, error, refetch } = useJobQuery(jobId);
  const driver = useRecord('users', job?.driverId);
  const timeZone = useTimeZone();
  const today = useToday();

  if (!job) {
    return (
      <Screen header={<StackHeader title="New job" />}>
        <LoadingState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <CreateJobScreen
      draftId={job.id}
      subtitle={`Copy of ${formatJobNumber(job)}`}
      copiedFromJobId={job.id}
      initialValues={{
        ...convertPlanToForm(job, timeZone),
        driverId: driver?.archivedAt ? null : job.driverId,
        serviceDate: job.serviceDate > today ? job.serviceDate : today,
      }}
    />
  );
}

export default function CreateJobRoute(): ReactNode {
  const { driverId, date, copyFrom, failedItemId } = useLocalSearchParams<CreateJobParams>();
  const { outbox } = useSession();
  const { timeZone, defaultRequirements } = useCompany();
  const today = useToday();
  const [failedItem] = useState(() =>
    outbox.store.getState().items.find((item) => item.id === failedItemId),
  );

  if (copyFrom) return <DuplicateJobScreen jobId={copyFrom} />;
  if (failedItem && hasEntity(failedItem, 'jobBatch')) {
    const { plan, jobIds, copiedFromJobId } = failedItem.payload;
    return (
      <CreateJobScreen
        draftId={failedItem.id}
        failedItem={failedItem}
        copiedFromJobId={copiedFromJobId}
        initialValues={{ ...convertPlanToForm(plan, timeZone), loadCount: jobIds.length }}
      />
    );
  }
  return (
    <CreateJobScreen
      draftId={driverId ?? 'unassigned'}
      initialValues={buildEmptyJobForm({
        driverId: z.uuid().safeParse(driverId).data ?? null,
        serviceDate: z.iso.date().safeParse(date).data ?? today,
        requires: defaultRequirements,
      })}
    />
  );
}
