import type { ReactNode } from 'react';
import { CorrectionButton } from '@/components/corrections/CorrectionButton';
import { LoadCard } from '@/components/jobs/LoadCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { Job } from '@/services/api/generated/api.schemas';
import { returnToRun } from '@/utils/navigation';

/** Replaces the form of a recorded step, because the server would refuse a second one. */
export function RecordedStepScreen({ job, header }: { job: Job; header: ReactNode }): ReactNode {
  return (
    <Screen header={header} footer={<Button label="Back to your run" onPress={returnToRun} />}>
      <EmptyState
        icon="checkmark"
        tone="success"
        title="Already recorded"
        message="You've finished this step, so there's nothing more to enter."
      />
      <LoadCard job={job} />
      <CorrectionButton job={job} />
    </Screen>
  );
}
