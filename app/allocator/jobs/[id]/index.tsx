import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JobReviewScreen } from '@/components/proofs/JobReviewScreen';
import { StackHeader } from '@/components/ui/Headers';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useJobQuery } from '@/hooks/jobs/useJobQuery';

export default function ProofReviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: job, error, refetch } = useJobQuery(id);
  if (job) return <JobReviewScreen job={job} />;
  return (
    <Screen header={<StackHeader title="Job" />}>
      <LoadingState error={error} onRetry={refetch} />
    </Screen>
  );
}
