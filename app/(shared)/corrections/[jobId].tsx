import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CorrectionScreen } from '@/components/corrections/CorrectionScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useJobQuery } from '@/hooks/jobs/useJobQuery';
import { useCorrectableValues } from '@/hooks/reports/useCorrectableValues';
import { formatJobNumber } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';

export default function CorrectionRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { data: job, error, refetch } = useJobQuery(jobId);
  const targets = useCorrectableValues(job);
  const defaultTarget = targets.find((target) => target.stop === 'drop') ?? targets[0];
  const header = (
    <StackHeader
      title="Correction"
      subtitle={job && joinDetails(formatJobNumber(job), job.customer)}
    />
  );

  if (job && defaultTarget) {
    return (
      <CorrectionScreen header={header} job={job} targets={targets} defaultTarget={defaultTarget} />
    );
  }
  return (
    <Screen header={header}>
      {job ? (
        <EmptyState
          icon="pencil-outline"
          title="Nothing to correct"
          message="Drivers correct their own quantities and dockets during the shift. After that, an allocator can."
        />
      ) : (
        <LoadingState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
