import type { AppServices } from '@/services/device/appServices';
import type { SessionManager } from '@/services/session/sessionManager';

/** Call while the entry module loads. A background launch runs the task and mounts no view. */
export function defineLocationTask({ location }: AppServices, sessions: SessionManager): void {
  location.defineTask(async (fixes) => {
    const session = sessions.store.getState().session ?? (await sessions.restore());
    if (session) return session.tracker.handleFixes(fixes);
    // A failed restore is not a sign-out: a restarted phone's storage is locked until first unlock.
    if (sessions.store.getState().status === 'ready') await location.stopUpdates();
  });
}
