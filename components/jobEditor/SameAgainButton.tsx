import { useState, type ReactNode } from 'react';
import type { DriverJobProps } from '@/components/jobs/DriverJobGate';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFatigueGuard } from '@/hooks/fatigue/useFatigueGuard';
import { useDriverRun } from '@/hooks/jobs/useDriverRun';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/useClock';
import { useSaveAction } from '@/hooks/useSaveAction';
import { buildTurnaroundPlan } from '@/server/src/domain/jobPlans';
import { queueDriverJob } from '@/services/jobs/driverJobs';
import { generateId } from '@/utils/ids';
import { returnToRun } from '@/utils/navigation';
import { formatCount } from '@/utils/textFormat';

/** Creates and starts a copy of the completed `job`, then shows it on the run, ready for Arrive. */
export function SameAgainButton({ job, shift }: DriverJobProps): ReactNode {
  const session = useSession();
  const today = useToday();
  const checkFatigue = useFatigueGuard();
  // Both are fixed at mount: while the screen closes, the count holds and another tap adds no job.
  const [id] = useState(generateId);
  const [remainingCount] = useState(useDriverRun(session.userId).unfinishedJobs.length);

  const startSameJob = useSaveAction(async () => {
    if (!checkFatigue()) return;
    const plan = buildTurnaroundPlan(job, session.userId, today);
    await queueDriverJob(session, { id, plan, copiedFromJobId: job.id, newLocations: [] }, shift);
    returnToRun();
  });

  return (
    <>
      {remainingCount > 0 && (
        <Text variant="caption" color="muted" align="center">
          Same again is extra to the {formatCount(remainingCount, 'job')} left on your run.
        </Text>
      )}
      <Button variant="outline" icon="repeat" label="Same again" onPress={startSameJob} />
    </>
  );
}
