import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { DriverJobGate } from '@/components/jobs/DriverJobGate';
import { useSession } from '@/hooks/session/useSession';
import type { JobStop } from '@/server/src/domain/jobs';
import { findRefusedCapture } from '@/services/jobs/captureSteps';
import { CaptureScreen } from './CaptureScreen';

/**
 * The Load or Unload form. It is rebuilt from its draft when the allocator changes what it needs.
 * A refused step is fixed in its own shift, so it needs no new pre-start after End shift.
 */
export function CaptureRoute({ stop }: { stop: JobStop }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useSession();
  const [refusedCapture] = useState(() => findRefusedCapture(session, id, stop));

  return (
    <DriverJobGate shiftId={refusedCapture?.step.shiftId}>
      {({ job, shift }) => (
        <CaptureScreen
          key={JSON.stringify([job.requires, job.loadLines])}
          job={job}
          shift={shift}
          stop={stop}
          isFixing={refusedCapture !== undefined}
        />
      )}
    </DriverJobGate>
  );
}
