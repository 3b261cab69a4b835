import { useMemo, type ReactNode } from 'react';
import { OwnerDocuments } from '@/components/documents/OwnerDocuments';
import { Banner } from '@/components/ui/Banner';
import { isPlanField } from '@/constants/planFieldLabels';
import { useJobForm } from '@/hooks/jobs/useJobForm';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import type { Job } from '@/services/api/generated/api.schemas';
import { queueJobEdit, replaceRefusedJobEdit, type RefusedJobEdit } from '@/services/jobs/jobEdits';
import { convertEditToPlan, convertPlanToForm } from '@/services/jobs/jobForm';
import { formatJobNumber } from '@/utils/jobFormat';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { JobFormScreen } from './JobFormScreen';
import { PlanSections } from './PlanSections';
import { RefusalBanner } from './RefusalBanner';
import { RemoteChangesCard } from './RemoteChangesCard';

interface EditJobScreenProps {
  job: Job;
  /** The form restores it, and saving replaces it. */
  refusedEdit: RefusedJobEdit | undefined;
}

export function EditJobScreen({ job, refusedEdit }: EditJobScreenProps): ReactNode {
  const session = useSession();
  const timeZone = useTimeZone();
  const base = useMemo(() => convertPlanToForm(job, timeZone), [job, timeZone]);
  const controller = useJobForm({
    job,
    base,
    draftKey: `jobEdit.${job.id}`,
    refusedEdit: refusedEdit && {
      base: convertPlanToForm(refusedEdit.failedItem.payload.basePlan, timeZone),
      values: convertPlanToForm(refusedEdit.plan, timeZone),
    },
    async onSave(values) {
      const plan = convertEditToPlan(values, job, timeZone);
      if (refusedEdit) await replaceRefusedJobEdit(session, job, plan, refusedEdit);
      else await queueJobEdit(session, job, plan);
      showToast('success', 'Job saved');
      goBack();
    },
  });
  const remoteChanges = controller.remoteChanges.filter(isPlanField);
  const failure = refusedEdit?.failedItem.failure;

  return (
    <JobFormScreen
      controller={controller}
      title="Edit job"
      subtitle={formatJobNumber(job)}
      submitLabel="Save changes"
    >
      {failure && <RefusalBanner failure={failure} />}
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
