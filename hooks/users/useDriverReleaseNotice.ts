import { isJobInProgress, isJobUnfinished } from '@/server/src/domain/jobs';
import { findOpenShift } from '@/services/sync/selectors';
import { formatCount } from '@/utils/textFormat';
import { useRecords } from '../sync/useRecords';

/** Says what happens to a driver's shift and jobs when they stop driving. Empty when nothing does. */
export function useDriverReleaseNotice(userId: string): string {
  return useRecords((records) => {
    const jobs = Object.values(records.jobs).filter(
      (job) => job.driverId === userId && isJobUnfinished(job),
    );
    const startedCount = jobs.filter(isJobInProgress).length;
    const plannedCount = jobs.length - startedCount;
    const sentences = [
      findOpenShift(records, userId) &&
        "They're on shift and may have unsynced records. The shift will end.",
      plannedCount > 0 && `${formatCount(plannedCount, 'planned job')} will be unassigned.`,
      startedCount > 0 && `${formatCount(startedCount, 'started job')} will need reassigning.`,
    ];
    return sentences.filter(Boolean).join(' ');
  });
}
