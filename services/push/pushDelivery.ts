import type { Session } from '@/services/session/session';
import { speakText } from '@/services/session/voice';
import { findOpenShift } from '@/services/sync/selectors';
import type { PushMessage } from './pushGateway';
import { buildThreadNotificationId } from './threadPushMessages';

function announceMessage(session: Session, message: PushMessage): void {
  const { threadDriverId } = session.openThreadStore.getState();
  const isOnScreen =
    threadDriverId !== null && message.id === buildThreadNotificationId(threadDriverId);
  // The system may refuse a notification. The record has synced regardless, and its badge shows.
  if (!isOnScreen) session.services.notifications.post(message).catch(() => undefined);
  if (message.spokenText) speakText(session, message.spokenText);
}

/** At the start of a shift the driver is parked, and about to depend on notifications. */
function requestPermissionAtShiftStart({ recordsStore, services, userId }: Session): void {
  recordsStore.subscribe(({ records }, previous) => {
    if (records.shifts === previous.records.shifts) return;
    const hasStarted = findOpenShift(records, userId) && !findOpenShift(previous.records, userId);
    if (hasStarted && services.lifecycle.isForeground())
      void services.notifications.requestPermission();
  });
}

/** Shows each push message as a local notification, and reads it aloud. */
export function startPushDelivery(session: Session): void {
  const gateway = session.services.createPushGateway(session);
  const unsubscribe = gateway.onMessage((message) => announceMessage(session, message));
  session.signal.addEventListener('abort', unsubscribe);
  gateway.register(session.userId);
  requestPermissionAtShiftStart(session);
}
