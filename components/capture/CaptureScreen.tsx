import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { DriverJobProps } from '@/components/jobs/DriverJobGate';
import { JobRemovedBanner } from '@/components/jobs/JobRemovedBanner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { JOB_STEP_LABELS } from '@/constants/jobLabels';
import { useCaptureForm } from '@/hooks/jobs/useCaptureForm';
import { useRecord } from '@/hooks/sync/useRecords';
import { useSaveAction } from '@/hooks/useSaveAction';
import type { JobStop } from '@/server/src/domain/jobs';
import { CAPTURE_STEP_KINDS, getStopLocationId } from '@/server/src/domain/jobSteps';
import { formatMeasurement, isFarFromPlan } from '@/server/src/domain/quantities';
import { parseLineMeasurement, type LineValues } from '@/services/jobs/captureForm';
import { findCaptureStep } from '@/services/jobs/captureSteps';
import { formatJobNumber } from '@/utils/jobFormat';
import { goBack } from '@/utils/navigation';
import { joinDetails } from '@/utils/textFormat';
import { ChecklistCard } from './ChecklistCard';
import { ProofCard } from './ProofCard';
import { QuantityCard } from './QuantityCard';
import { RecordedStepScreen } from './RecordedStepScreen';

const SUBMIT_BUTTONS: Record<JobStop, Omit<ButtonProps, 'onPress'>> = {
  pickup: { label: 'Confirm load', icon: 'checkmark' },
  drop: { label: 'Complete', icon: 'checkmark-done', variant: 'accent' },
};

interface CaptureScreenProps extends DriverJobProps {
  stop: JobStop;
  /** True when the form edits a step that the server refused. */
  isFixing: boolean;
}

function describeOffPlanLines(lines: LineValues[]): string {
  return lines
    .flatMap((line) => {
      const entered = parseLineMeasurement(line);
      if (!entered || !line.expected || !isFarFromPlan(line.expected, entered)) return [];
      return `You entered ${formatMeasurement(entered)} of ${line.product}. The plan is ${formatMeasurement(line.expected)}.`;
    })
    .join('\n');
}

export function CaptureScreen({ job, shift, stop, isFixing }: CaptureScreenProps): ReactNode {
  const recordedStep = findCaptureStep(job, stop, shift.driverId);
  const { form, submitCaptures } = useCaptureForm(job, shift, stop);
  const location = useRecord('locations', getStopLocationId(job, stop));
  const [offPlanMessage, setOffPlanMessage] = useState('');
  const { control } = form;
  const { stepId, lines, proofs, checklists } = form.getValues();

  async function finishStep(): Promise<void> {
    await submitCaptures(form.getValues());
    if (stop === 'pickup' || isFixing) goBack();
    else router.replace(`/driver/jobs/${job.id}/completed`);
  }
  const confirmOffPlan = useSaveAction(finishStep);
  const submitForm = useSaveAction(
    form.handleSubmit(async (values) => {
      const message = stop === 'pickup' ? describeOffPlanLines(values.lines) : '';
      if (message) setOffPlanMessage(message);
      else await finishStep();
    }),
  );

  const header = (
    <StackHeader
      title={JOB_STEP_LABELS[CAPTURE_STEP_KINDS[stop]].action}
      subtitle={joinDetails(formatJobNumber(job), location?.name)}
    />
  );
  if (recordedStep && recordedStep.id !== stepId) {
    return <RecordedStepScreen job={job} header={header} />;
  }

  return (
    <Screen header={header} footer={<Button {...SUBMIT_BUTTONS[stop]} onPress={submitForm} />}>
      <JobRemovedBanner job={job} />
      {lines.map((line, index) => (
        <QuantityCard key={line.loadLineId} form={form} index={index} stop={stop} />
      ))}
      {proofs.map((proof, index) => (
        <ProofCard key={proof.kind} form={form} index={index} jobId={job.id} />
      ))}
      {checklists.map(({ templateId }, index) => (
        <ChecklistCard key={templateId} control={control} index={index} job={job} shift={shift} />
      ))}
      {lines.length + proofs.length + checklists.length === 0 && (
        <EmptyState
          icon="checkmark-circle-outline"
          title="Nothing to record here"
          message={`Tap ${SUBMIT_BUTTONS[stop].label} when you're done.`}
        />
      )}
      {offPlanMessage !== '' && (
        <ConfirmDialog
          title="Is that quantity right?"
          message={offPlanMessage}
          confirmLabel="Yes, it's right"
          confirmVariant="primary"
          onConfirm={confirmOffPlan}
          onClose={() => setOffPlanMessage('')}
        />
      )}
    </Screen>
  );
}
