import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useRecord, useRecords } from '@/hooks/sync/useRecords';
import { useNow } from '@/hooks/useClock';
import { calculateWaitMinutes, findOpenWait } from '@/server/src/domain/waits';
import type { Job } from '@/services/api/generated/api.schemas';
import { listOpenWaits, type OpenWait } from '@/services/tracking/openWaits';
import { formatDuration, formatTime } from '@/utils/dateFormat';
import { describeArrivalAction } from '@/utils/waitFormat';

function WaitTimer({ job, wait }: OpenWait): ReactNode {
  const location = useRecord('locations', wait.locationId);
  const minutes = calculateWaitMinutes(wait.enteredAt, useNow());
  const startTime = formatTime(wait.enteredAt, useTimeZone());
  const isOwnJob = useSession().userId === job.driverId;
  const locationName = location?.name ?? `the ${wait.stop}`;
  const lines = [
    `At ${locationName} since ${startTime}`,
    isOwnJob && describeArrivalAction(job, wait.stop),
  ];
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      title={`Waiting ${formatDuration(minutes)}`}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

/** The running timer of the job's open wait. */
export function WaitBanner({ job }: { job: Job }): ReactNode {
  const wait = findOpenWait(job);
  return wait && <WaitTimer job={job} wait={wait} />;
}

/** The running timer of the signed-in driver's open wait, whichever job it belongs to. */
export function CurrentWaitBanner(): ReactNode {
  const { userId } = useSession();
  const openWait = useRecords((records) => listOpenWaits(records, userId).at(-1));
  return openWait && <WaitTimer {...openWait} />;
}
