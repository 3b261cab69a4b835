import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ShiftChecklistModal } from '@/components/checklists/ShiftChecklistModal';
import { CorrectionButton } from '@/components/corrections/CorrectionButton';
import type { DriverJobProps } from '@/components/jobs/DriverJobGate';
import { JobRemovedBanner } from '@/components/jobs/JobRemovedBanner';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useActiveTemplate } from '@/hooks/checklists/useActiveTemplate';
import { useFatigueGuard } from '@/hooks/fatigue/useFatigueGuard';
import { useDepartureContext } from '@/hooks/mass/useDepartureContext';
import { useMassForm } from '@/hooks/mass/useMassForm';
import { useSession } from '@/hooks/session/useSession';
import { useRecord } from '@/hooks/sync/useRecords';
import { useSaveAction } from '@/hooks/useSaveAction';
import type { ChecklistSubmission } from '@/server/src/domain/checklists';
import { getNextStepKind } from '@/server/src/domain/jobSteps';
import {
  findCmlBlock,
  formatKg,
  hasAxleMismatch,
  isOverLimit,
  sumAxleKg,
  type Weights,
} from '@/server/src/domain/mass';
import type { Vehicle } from '@/services/api/generated/api.schemas';
import { submitJobStep } from '@/services/jobs/submitJobStep';
import { getSuggestedGrossKg } from '@/services/mass/massForm';
import { goBack } from '@/utils/navigation';
import { joinDetails } from '@/utils/textFormat';
import { showToast } from '@/utils/toast';
import { AxleGroupsCard } from './AxleGroupsCard';
import { GrossCard } from './GrossCard';
import { MassResultBanner } from './MassResultBanner';

function MassFormScreen({ job, shift, vehicle }: DriverJobProps & { vehicle: Vehicle }): ReactNode {
  const session = useSession();
  const checkFatigue = useFatigueGuard();
  const { saveWeights, ...formProps } = useMassForm(job, shift, vehicle);
  const { form, limits, typedWeights } = formProps;
  const cmlTemplate = useActiveTemplate('cml');
  const cmlBlock = findCmlBlock(useDepartureContext(job, vehicle.id));
  const [mismatchedWeights, setMismatchedWeights] = useState<Weights | null>(null);
  const [isCheckingCml, setIsCheckingCml] = useState(false);
  const isDepartNext = getNextStepKind(job.steps) === 'depart';
  const wasOverLimit = job.massRecords.some((record) => record.overLimit);
  const subtitle = joinDetails(vehicle.rego, vehicle.configuration);

  async function departPickup(): Promise<void> {
    if (!checkFatigue()) return;
    await submitJobStep(session, { job, shift, kind: 'depart' });
    goBack();
  }

  async function finishWeighing(weights: Weights): Promise<void> {
    await saveWeights(weights);
    if (isOverLimit(weights, limits)) {
      session.services.haptics.signalError();
      showToast('warning', "Over the limit, so you can't depart", 'Saved for your allocator.');
    } else if (!isDepartNext) goBack();
    else if (cmlBlock) setIsCheckingCml(true);
    else await departPickup();
  }

  async function finishCmlChecklist(submission: ChecklistSubmission): Promise<void> {
    const references = { vehicleId: vehicle.id, shiftId: shift.id, jobId: job.id };
    await session.outbox.enqueue('checklistResult', { ...submission, ...references });
    await departPickup();
  }

  const confirmMismatch = useSaveAction(finishWeighing);
  const submitForm = useSaveAction(
    form.handleSubmit(async (weights) => {
      Keyboard.dismiss();
      if (hasAxleMismatch(weights)) setMismatchedWeights(weights);
      else await finishWeighing(weights);
    }),
  );

  const canProceed = isDepartNext && !isOverLimit(typedWeights, limits);
  const proceedLabel = cmlBlock ? 'Save and continue' : 'Save and depart';
  return (
    <Screen
      header={<StackHeader title="Mass" subtitle={subtitle} />}
      footer={
        <>
          <MassResultBanner
            weights={typedWeights}
            limits={limits}
            hasFailedCml={cmlBlock === 'cml_failed'}
          />
          <Button label={canProceed ? proceedLabel : 'Save weights'} onPress={submitForm} />
        </>
      }
    >
      <JobRemovedBanner job={job} />
      <GrossCard {...formProps} suggestedKg={getSuggestedGrossKg(job, vehicle)} />
      {limits.axleGroups.length > 0 && <AxleGroupsCard {...formProps} />}
      {wasOverLimit && <CorrectionButton job={job} />}
      {mismatchedWeights && (
        <ConfirmDialog
          title="Check the axle weights"
          message={`They add up to ${formatKg(sumAxleKg(mismatchedWeights))}, but gross is ${formatKg(mismatchedWeights.grossKg)}.`}
          confirmLabel="They're right"
          confirmVariant="primary"
          cancelLabel="Check them"
          onConfirm={() => confirmMismatch(mismatchedWeights)}
          onClose={() => setMismatchedWeights(null)}
        />
      )}
      {isCheckingCml && cmlTemplate && (
        <ShiftChecklistModal
          template={cmlTemplate}
          shift={shift}
          jobId={job.id}
          subtitle={subtitle}
          onPassed={finishCmlChecklist}
          onClose={() => setIsCheckingCml(false)}
        />
      )}
    </Screen>
  );
}

/** The form is rebuilt from its draft when the admin changes the vehicle's axle groups. */
export function MassScreen(props: DriverJobProps): ReactNode {
  const vehicle = useRecord('vehicles', props.shift.vehicleId);
  if (!vehicle) {
    return (
      <Screen header={<StackHeader title="Mass" />}>
        <FirstSyncState />
      </Screen>
    );
  }
  const formKey = `${vehicle.id}.${vehicle.axleGroups.length}`;
  return <MassFormScreen key={formKey} {...props} vehicle={vehicle} />;
}
