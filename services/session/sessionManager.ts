import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';
import { signOut as revokeRefreshToken } from '@/services/api/generated/api';
import { createHttpClient } from '@/services/api/httpClient';
import type { AppServices } from '@/services/device/appServices';
import { showToast } from '@/utils/toast';
import { openSession, type Session } from './session';
import { startSessionTasks } from './sessionTasks';
import { deleteSignIn, loadSignIn, saveAccount, saveTokens, type SignIn } from './storedSignIn';

export interface SessionState {
  status: 'restoring' | 'ready' | 'failed';
  session: Session | null;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Opens the stored session unless one is open, and returns it. Background tasks start here. */
  restore: () => Promise<Session | null>;
  /** Stores and opens the session that the server has just issued. */
  begin: (signIn: SignIn) => Promise<void>;
  /** Clears the user's cache. Their outbox, drafts and queued files stay for their next sign-in. */
  signOut: () => Promise<void>;
  /** Stops the session's requests and timers, and leaves storage as it is. */
  close: () => void;
}

export function createSessionManager(services: AppServices): SessionManager {
  const store = createStore<SessionState>(() => ({ status: 'restoring', session: null }));
  const mutex = new Mutex();
  let controller: AbortController | undefined;

  function close(): void {
    store.setState({ session: null });
    controller?.abort();
  }

  async function open(signIn: SignIn, isRestored: boolean): Promise<void> {
    // An earlier attempt that failed part-way may have left its sync engine running.
    controller?.abort();
    controller = new AbortController();
    const session = await openSession({
      services,
      signIn,
      isRestored,
      signal: controller.signal,
      onRefreshRefused() {
        showToast(
          'warning',
          "You've been signed out",
          'Anything unsynced is kept for your next sign-in.',
        );
        void mutex.runExclusive(signOut);
      },
    });
    startSessionTasks(session);
    store.setState({ session });
  }

  async function restore(): Promise<Session | null> {
    try {
      const signIn = store.getState().session ? null : await loadSignIn(services);
      if (signIn) await open(signIn, true);
      store.setState({ status: 'ready' });
    } catch {
      store.setState({ status: 'failed' });
    }
    return store.getState().session;
  }

  async function begin(signIn: SignIn): Promise<void> {
    await signOut();
    await saveAccount(services, signIn);
    await saveTokens(services, signIn);
    await open(signIn, false);
  }

  async function signOut(): Promise<void> {
    const { session } = store.getState();
    if (!session) return;
    const signIn = await loadSignIn(services);
    close();
    await deleteSignIn(services);
    await session.recordCache.clear();
    await session.media.clearCache();
    await services.notifications.clear();
    services.speech.stop();
    if (!signIn) return;
    // Sign-out works offline. The token is gone from the phone, and expires on the server.
    revokeRefreshToken({ refreshToken: signIn.refreshToken }, createHttpClient(services)).catch(
      () => undefined,
    );
  }

  return {
    store,
    close,
    restore: () => mutex.runExclusive(restore),
    begin: (signIn) => mutex.runExclusive(() => begin(signIn)),
    signOut: () => mutex.runExclusive(signOut),
  };
}
