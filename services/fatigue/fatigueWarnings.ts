import type { FatigueEvaluation } from '@/server/src/domain/fatigue';
import {
  findWarningLeadMinutes,
  getWarningInstant,
  WARNING_LEAD_MINUTES,
} from '@/server/src/domain/fatigueWarnings';
import type { Session } from '@/services/session/session';
import { speakText } from '@/services/session/voice';
import { describeRestWarning, getRemainingMinutes } from '@/utils/fatigueFormat';
import { formatCount } from '@/utils/textFormat';
import { evaluateOwnFatigue } from './fatigueRecords';

const CHECK_INTERVAL_MS = 5000;

interface Deadline {
  restDueAt: string;
  restMinutes: number;
}

/** A resting driver needs no warning. */
function getDeadline({ status, restDueAt, restMinutes }: FatigueEvaluation): Deadline | null {
  return status === 'working' && restDueAt ? { restDueAt, restMinutes } : null;
}

/** Timers are frozen in the background, so the system is given each warning ahead of time. */
async function scheduleNotifications(session: Session, deadline: Deadline | null): Promise<void> {
  const { notifications, clock } = session.services;
  const { timeZone } = session.accountStore.getState().company;
  // The system may refuse them without permission. The banner and the voice still warn.
  await Promise.allSettled(
    WARNING_LEAD_MINUTES.map((leadMinutes) => {
      const id = `fatigue.${leadMinutes}`;
      if (!deadline) return notifications.cancel(id);
      const warnAt = getWarningInstant(deadline.restDueAt, leadMinutes);
      if (new Date(warnAt) <= clock.now()) return notifications.cancel(id);
      const { title, message: body } = describeRestWarning(deadline, warnAt, timeZone);
      return notifications.post({ id, title, body, href: '/driver/fatigue' }, new Date(warnAt));
    }),
  );
}

function buildSpokenWarning(remainingMinutes: number): string {
  if (remainingMinutes === 0) return 'Rest is due now. Stop as soon as it is safe.';
  return `Rest is due in ${formatCount(remainingMinutes, 'minute')}.`;
}

/** Warns a driver, by notification and by voice, ahead of each rest and when it is due. */
export function startFatigueWarnings(session: Session): void {
  const { accountStore, recordsStore, syncStatusStore, services, signal } = session;
  if (accountStore.getState().user.role !== 'driver') return;
  let scheduledDueAt: string | null | undefined;
  let spokenWarningAt: string | undefined;

  function updateNotifications(deadline: Deadline | null): void {
    const restDueAt = deadline?.restDueAt ?? null;
    if (restDueAt === scheduledDueAt) return;
    scheduledDueAt = restDueAt;
    void scheduleNotifications(session, deadline);
  }

  function speakDueWarning({ restDueAt }: Deadline): void {
    const now = services.clock.now().toISOString();
    const leadMinutes = findWarningLeadMinutes(restDueAt, now);
    if (leadMinutes === null) return;
    const warningAt = getWarningInstant(restDueAt, leadMinutes);
    if (warningAt === spokenWarningAt) return;
    spokenWarningAt = warningAt;
    speakText(session, buildSpokenWarning(getRemainingMinutes(restDueAt, now)));
  }

  function checkDeadline(): void {
    if (signal.aborted) return;
    const deadline = getDeadline(evaluateOwnFatigue(session));
    updateNotifications(deadline);
    if (deadline) speakDueWarning(deadline);
  }

  const timer = setInterval(checkDeadline, CHECK_INTERVAL_MS);
  // Schedules again after a permission prompt or a visit to the system's settings.
  const unsubscribeFromLifecycle = services.lifecycle.subscribe(() => {
    scheduledDueAt = undefined;
    checkDeadline();
  });
  signal.addEventListener('abort', () => {
    clearInterval(timer);
    unsubscribeFromLifecycle();
  });
  recordsStore.subscribe(checkDeadline);
  accountStore.subscribe(checkDeadline);
  // The background location task syncs, which runs this check while the timer is frozen.
  syncStatusStore.subscribe(checkDeadline);
  checkDeadline();
}
