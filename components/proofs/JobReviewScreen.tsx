import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CorrectionButton } from '@/components/corrections/CorrectionButton';
import { OwnerDocuments } from '@/components/documents/OwnerDocuments';
import { JobProgress } from '@/components/jobs/JobProgress';
import { JobStatusBadge } from '@/components/jobs/JobStatusBadge';
import { JobActionsButton } from '@/components/runs/JobActionsButton';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { isJobInProgress, isJobUnfinished } from '@/server/src/domain/jobs';
import type { Job } from '@/services/api/generated/api.schemas';
import { formatJobNumber } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';
import { JobTimeline } from './JobTimeline';
import { PlanCard } from './PlanCard';
import { ProofReceipt } from './ProofReceipt';
import { SharePdfButton } from './SharePdfButton';

function openJobEditor(job: Job): void {
  router.push(`/allocator/jobs/${job.id}/edit`);
}

function renderMainAction(job: Job): ReactNode {
  if (job.status === 'completed') return <SharePdfButton job={job} />;
  if (!isJobUnfinished(job)) return null;
  return <Button icon="create-outline" label="Edit job" onPress={() => openJobEditor(job)} />;
}

/** The allocator's page for a job in any status. */
export function JobReviewScreen({ job }: { job: Job }): ReactNode {
  const hasCaptures = job.steps.length > 0 || job.waitEvents.length > 0;
  const header = (
    <StackHeader
      title={job.status === 'completed' ? 'Proof' : 'Job'}
      subtitle={joinDetails(formatJobNumber(job), job.customer)}
      trailing={<JobActionsButton job={job} />}
    />
  );

  return (
    <Screen header={header} footer={renderMainAction(job)}>
      {isJobInProgress(job) && <JobProgress status={job.status} />}
      <SyncBanner />
      {job.withdrawnAt !== null && (
        <Banner
          tone="danger"
          icon="close-circle"
          title="This job was withdrawn"
          message={job.withdrawalReason ?? undefined}
        />
      )}
      {hasCaptures && <ProofReceipt job={job} />}
      <CorrectionButton job={job} />
      <Row>
        <SectionHeading grow>Plan</SectionHeading>
        {!hasCaptures && <JobStatusBadge job={job} />}
      </Row>
      <PlanCard job={job} />
      {job.status === 'completed' && (
        <Button
          variant="outline"
          size="compact"
          icon="create-outline"
          label="Change customer or project"
          onPress={() => openJobEditor(job)}
        />
      )}
      <OwnerDocuments ownerType="job" ownerId={job.id} />
      <JobTimeline job={job} />
    </Screen>
  );
}
