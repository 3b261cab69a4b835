import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { hasUnseenChanges } from '@/server/src/domain/jobs';
import type { Job } from '@/services/api/generated/api.schemas';
import { generateId } from '@/utils/ids';
import { describeJobChanges } from '@/utils/jobChanges';
import { showSaveFailure } from '@/utils/toast';
import { useTimeZone } from '../session/useAccount';
import { useSession } from '../session/useSession';
import { useToday } from '../useClock';
import { useIsForeground } from '../useIsForeground';
import { useJobRoute } from './useJobRoute';

/** Marks the job as seen while it is on screen, and returns what changed since it was last opened. */
export function useSeenJobChanges(job: Job): string[] {
  const { outbox, userId } = useSession();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const context = { ...useJobRoute(job), timeZone: useTimeZone(), today: useToday() };

  // The receipt clears job.changedFields, so the screen keeps its own copy.
  const [changedFields, setChangedFields] = useState(job.changedFields);
  const newFields = job.changedFields.filter((field) => !changedFields.includes(field));
  if (newFields.length > 0) setChangedFields([...changedFields, ...newFields]);

  const needsReceipt =
    isFocused && isForeground && job.driverId === userId && hasUnseenChanges(job);
  useEffect(() => {
    if (!needsReceipt) return;
    outbox
      .enqueue('jobReceipt', { id: generateId(), jobId: job.id, version: job.version })
      .catch(showSaveFailure);
  }, [needsReceipt, outbox, job.id, job.version]);

  return describeJobChanges({ ...job, changedFields }, context);
}
