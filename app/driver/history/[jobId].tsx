import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CorrectionButton } from '@/components/corrections/CorrectionButton';
import { ProofReceipt } from '@/components/proofs/ProofReceipt';
import { SharePdfButton } from '@/components/proofs/SharePdfButton';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { StackHeader } from '@/components/ui/Headers';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useJobQuery } from '@/hooks/jobs/useJobQuery';
import { formatJobNumber } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';

export default function LoadReceiptRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { data: job, error, refetch } = useJobQuery(jobId);
  const subtitle = job && joinDetails(formatJobNumber(job), job.customer);
  return (
    <Screen
      header={<StackHeader title="Receipt" subtitle={subtitle} />}
      footer={job?.status === 'completed' && <SharePdfButton job={job} />}
    >
      {job ? (
        <>
          <SyncBanner />
          <ProofReceipt job={job} />
          <CorrectionButton job={job} />
        </>
      ) : (
        <LoadingState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
