import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ChecklistOutcomeScreen } from '@/components/checklists/ChecklistOutcomeScreen';
import { FatigueChecklistModal } from '@/components/fatigue/FatigueChecklistModal';
import { Button } from '@/components/ui/Button';
import { useActiveTemplate } from '@/hooks/checklists/useActiveTemplate';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import { useTrackingStatus } from '@/hooks/tracking/useTrackingStatus';
import { getChecklistOutcome, type ChecklistSubmission } from '@/server/src/domain/checklists';
import { goBack, returnToRun } from '@/utils/navigation';

interface PrestartOutcomeProps {
  prestart: ChecklistSubmission;
  rego: string;
  /** The job that the driver was opening when the pre-start was asked for. */
  jobId: string | undefined;
}

/**
 * Before the run come the fatigue checklist, where the company has one, and Location sharing, until
 * the driver has answered the system's prompts.
 */
function PassedOutcome({ prestart, rego, jobId }: PrestartOutcomeProps): ReactNode {
  const shift = useActiveShift();
  const fatigueTemplate = useActiveTemplate('fatigue');
  const trackingStatus = useTrackingStatus();
  const [isCheckingFatigue, setIsCheckingFatigue] = useState(false);

  function continueToWork(): void {
    setIsCheckingFatigue(false);
    returnToRun();
    if (jobId) router.push(`/driver/jobs/${jobId}`);
    if (trackingStatus === 'undetermined') router.push('/driver/location');
  }

  return (
    <>
      <ChecklistOutcomeScreen
        submission={prestart}
        message={`Your shift in ${rego} has started.`}
        footer={
          <Button
            label="Continue"
            onPress={fatigueTemplate && shift ? () => setIsCheckingFatigue(true) : continueToWork}
          />
        }
      />
      {isCheckingFatigue && fatigueTemplate && shift && (
        <FatigueChecklistModal template={fatigueTemplate} shift={shift} onClose={continueToWork} />
      )}
    </>
  );
}

export function PrestartOutcome(props: PrestartOutcomeProps): ReactNode {
  const { prestart, rego } = props;
  if (getChecklistOutcome(prestart.answers) === 'passed') return <PassedOutcome {...props} />;
  return (
    <ChecklistOutcomeScreen
      submission={prestart}
      message={`Don't drive ${rego}. It's out of service until your allocator clears it.`}
      footer={
        <>
          <Button label="Choose another vehicle" onPress={goBack} />
          <Button size="compact" variant="text" label="Back to your run" onPress={returnToRun} />
        </>
      }
    />
  );
}
