import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProofReceipt } from '@/components/proofs/ProofReceipt';
import { StackHeader } from '@/components/ui/Headers';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useJobQuery } from '@/hooks/jobs/useJobQuery';
import { formatJobNumber } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';

export default function ProofReviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: job, error, refetch } = useJobQuery(id);
  return (
    <Screen
      header={
        <StackHeader
          title="Proof"
          subtitle={job && joinDetails(formatJobNumber(job), job.customer)}
        />
      }
    >
      {job ? <ProofReceipt job={job} /> : <LoadingState error={error} onRetry={refetch} />}
    </Screen>
  );
}
