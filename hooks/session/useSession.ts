import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Session } from '@/services/session/session';
import type { SessionState } from '@/services/session/sessionManager';
import { useRuntime } from '../useRuntime';

export const SessionContext = createContext<Session | null>(null);

/** For signed-in screens. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

/** For components that also render while nobody is signed in. */
export function useSessionState(): SessionState {
  return useStore(useRuntime().sessions.store);
}
