import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useSession } from '@/hooks/session/useSession';
import { useRecord } from '@/hooks/sync/useRecords';
import type { JobStop } from '@/server/src/domain/jobs';
import { findStep, getStopLocationId } from '@/server/src/domain/jobSteps';
import type { Job } from '@/services/api/generated/api.schemas';
import { navigateToLocation } from '@/services/navigation/navigateToLocation';

function useNavigateToStop(job: Job, stop: JobStop): () => void {
  const session = useSession();
  const location = useRecord('locations', getStopLocationId(job, stop));
  return () => void navigateToLocation(session, location);
}

/** Navigates to the next stop: the pickup until the driver has arrived there, and then the drop. */
export function NavigateButton({ job, flex }: { job: Job; flex?: number }): ReactNode {
  const navigateToStop = useNavigateToStop(
    job,
    findStep(job.steps, 'arrive_pickup') ? 'drop' : 'pickup',
  );
  return (
    <Button
      variant="outline"
      icon="navigate-outline"
      label="Navigate"
      flex={flex}
      onPress={navigateToStop}
    />
  );
}

export function NavigateToStopButton({ job, stop }: { job: Job; stop: JobStop }): ReactNode {
  const navigateToStop = useNavigateToStop(job, stop);
  return (
    <IconButton
      tinted
      icon="navigate-outline"
      label={`Navigate to the ${stop}`}
      onPress={navigateToStop}
    />
  );
}
