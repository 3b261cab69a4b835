import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ChecklistOutcomeScreen } from '@/components/checklists/ChecklistOutcomeScreen';
import { Button } from '@/components/ui/Button';
import { getChecklistOutcome, type ChecklistSubmission } from '@/server/src/domain/checklists';
import { goBack, returnToRun } from '@/utils/navigation';

interface PrestartOutcomeProps {
  prestart: ChecklistSubmission;
  rego: string;
  /** The job that the driver was opening when the pre-start was asked for. */
  jobId: string | undefined;
}

export function PrestartOutcome({ prestart, rego, jobId }: PrestartOutcomeProps): ReactNode {
  function continueToWork(): void {
    returnToRun();
    if (jobId) router.push(`/driver/jobs/${jobId}`);
  }

  if (getChecklistOutcome(prestart.answers) === 'passed') {
    return (
      <ChecklistOutcomeScreen
        submission={prestart}
        message={`Your shift in ${rego} has started.`}
        footer={<Button label="Continue" onPress={continueToWork} />}
      />
    );
  }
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
