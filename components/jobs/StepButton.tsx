import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { JOB_STEP_LABELS } from '@/constants/jobLabels';
import { useFatigueGuard } from '@/hooks/fatigue/useFatigueGuard';
import { useDriverRun } from '@/hooks/jobs/useDriverRun';
import { useDepartureContext } from '@/hooks/mass/useDepartureContext';
import { useSession } from '@/hooks/session/useSession';
import { useSaveAction } from '@/hooks/useSaveAction';
import { isJobInProgress } from '@/server/src/domain/jobs';
import { getNextStepKind, type JobStepKind } from '@/server/src/domain/jobSteps';
import { findMassBlock } from '@/server/src/domain/mass';
import type { Job, Shift } from '@/services/api/generated/api.schemas';
import { findStepFormHref } from '@/services/jobs/captureDrafts';
import { submitJobStep } from '@/services/jobs/submitJobStep';
import { formatJobNumber } from '@/utils/jobFormat';

interface StepButtonProps extends Pick<ButtonProps, 'variant' | 'flex'> {
  job: Job;
  shift: Shift;
}

/** Performs the job's next step, or opens the form or the rest notice that comes before it. */
export function StepButton({ job, shift, ...buttonProps }: StepButtonProps): ReactNode {
  const session = useSession();
  const { currentJob } = useDriverRun(session.userId);
  const checkFatigue = useFatigueGuard();
  const massBlock = findMassBlock(useDepartureContext(job, shift.vehicleId));
  const [skippedJob, setSkippedJob] = useState<Job | null>(null);

  const performStep = useSaveAction(async (kind: JobStepKind) => {
    const formHref = findStepFormHref(job.id, kind);
    if (formHref) router.push(formHref);
    else if (kind === 'depart' && massBlock) router.push(`/driver/jobs/${job.id}/mass`);
    else await submitJobStep(session, { job, shift, kind });
  });

  function requestStep(kind: JobStepKind): void {
    if ((kind === 'start' || kind === 'depart') && !checkFatigue()) return;
    if (kind === 'start' && currentJob && currentJob.id !== job.id) setSkippedJob(currentJob);
    else performStep(kind);
  }

  const nextKind = getNextStepKind(job.steps);
  if (!nextKind) return null;
  const { action, icon } = JOB_STEP_LABELS[nextKind];

  return (
    <>
      <Button {...buttonProps} icon={icon} label={action} onPress={() => requestStep(nextKind)} />
      {skippedJob && (
        <ConfirmDialog
          title="Start this job now?"
          message={`${formatJobNumber(skippedJob)} ${isJobInProgress(skippedJob) ? "isn't finished yet" : 'is next on your run'}.`}
          confirmLabel="Start it anyway"
          confirmVariant="primary"
          onConfirm={() => performStep('start')}
          onClose={() => setSkippedJob(null)}
        />
      )}
    </>
  );
}
