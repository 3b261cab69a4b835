import { speakText } from '@/services/session/voice';
import { describeArrivalAction } from '@/utils/waitFormat';
import type { MonitoredStop } from './monitoredStops';
import type { TrackingSession } from './trackedShift';

const NOTIFICATION_ID = 'arrival';

/** A locked or silenced iPhone can mute the speech, so a notification accompanies it. */
export async function announceArrival(
  session: TrackingSession,
  { job, stop, location }: MonitoredStop,
): Promise<void> {
  speakText(session, `Arrived at ${location.name}, waiting time started`);
  await session.services.notifications
    .post({
      id: NOTIFICATION_ID,
      title: `Arrived at ${location.name}`,
      body: `Waiting time started. ${describeArrivalAction(job, stop) ?? ''}`.trim(),
      href: `/driver/jobs/${job.id}`,
    })
    // A refused notification must not abort the batch of fixes. The screens still show the wait.
    .catch(() => undefined);
}

export function dismissArrivalNotification({ services }: TrackingSession): void {
  void services.notifications.dismiss(NOTIFICATION_ID);
}
