import { isJobUnfinished } from '@/server/src/domain/jobs';
import { findOpenShift } from '@/services/sync/selectors';
import { formatCount } from '@/utils/textFormat';
import { useRecords } from '../sync/useRecords';

/** Says what happens to a driver's shift and jobs when they stop driving. Empty when nothing does. */
export function useDriverReleaseNotice(userId: string): string {
  return useRecords((records) => {
    const jobCount = Object.values(records.jobs).filter(
      (job) => job.driverId === userId && isJobUnfinished(job),
    ).length;
    const sentences = [
      findOpenShift(records, userId) &&
        "They're on shift, so their phone may hold records that haven't synced. The shift will end.",
      jobCount > 0 && `Their ${formatCount(jobCount, 'unfinished job')} will move to Unassigned.`,
    ];
    return sentences.filter(Boolean).join(' ');
  });
}
