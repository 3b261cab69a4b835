import { startDocumentPrefetch } from '@/services/documents/documentFiles';
import { startFatigueWarnings } from '@/services/fatigue/fatigueWarnings';
import { startCaptureDraftCleanup } from '@/services/jobs/captureSteps';
import { startPushDelivery } from '@/services/push/pushDelivery';
import { startFailureNotices } from '@/services/sync/failureNotices';
import { startAccountUpdates } from './accountUpdates';
import type { Session } from './session';

/** Starts the work that runs outside React for as long as a user is signed in. */
export function startSessionTasks(session: Session): void {
  startAccountUpdates(session);
  startFailureNotices(session);
  startPushDelivery(session);
  startDocumentPrefetch(session);
  startFatigueWarnings(session);
  startCaptureDraftCleanup(session);
}
