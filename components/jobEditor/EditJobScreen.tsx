import { useMemo, type ReactNode } from 'react';
import { OwnerDocuments } from '@/components/documents/OwnerDocuments';
import { Banner } from '@/components/ui/Banner';
import { isPlanField } from '@/constants/planFieldLabels';
import { useJobForm } from '@/hooks/jobs/useJobForm';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import type { Job } from '@/services/api/generated/api.schemas';
import { queueJobEdit } from '@/services/jobs/jobEdits';
import { convertEditToPlan, convertPlanToForm } from '@/services/jobs/jobForm';
import type { OutboxItem } from '@/services/sync/outboxItem';
import { formatJobNumber } from '@/utils/jobFormat';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { JobFormScreen } from './JobFormScreen';
import { PlanSections } from './PlanSections';
import { RefusalBanner } from './RefusalBanner';
import { RemoteChangesCard } from './RemoteChangesCard';

interface EditJobScreenProps {
  job: Job;
  /** A refused edit of the job. The form restores it, and saving replaces it. */
  failedItem: OutboxItem<'jobEdit'> | undefined;
}

export function EditJobScreen({ job, failedItem }: EditJobScreenProps): ReactNode {
  const session = useSession();
  const timeZone = useTimeZone();
  const base = useMemo(() => convertPlanToForm(job, timeZone), [job, timeZone]);
  const controller = useJobForm({
    job,
    base,
    draftKey: `jobEdit.${job.id}`,
    refusedEdit: failedItem && {
      base: convertPlanToForm(failedItem.payload.basePlan, timeZone),
      values: convertPlanToForm(failedItem.payload.plan, timeZone),
    },
    async onSave(values) {
      await queueJobEdit(session, job, convertEditToPlan(values, job, timeZone), failedItem?.id);
      showToast('success', 'Job saved');
      goBack();
    },
  });
  const remoteChanges = controller.remoteChanges.filter(isPlanField);

  return (
    <JobFormScreen
      controller={controller}
      title="Edit job"
      subtitle={formatJobNumber(job)}
      submitLabel="Save changes"
    >
      {failedItem?.failure && <RefusalBanner failure={failedItem.failure} />}
      {remoteChanges.length > 0 && <RemoteChangesCard fields={remoteChanges} latest={base} />}
      {job.steps.length > 0 && (
        <Banner
          tone="info"
          icon="information-circle"
          title="This changes the plan only"
          message="What the driver has recorded stays as it is."
        />
      )}
      <PlanSections />
      <OwnerDocuments ownerType="job" ownerId={job.id} />
    </JobFormScreen>
  );
}
