import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SessionContext, useSessionState } from '@/hooks/session/useSession';

/** The stack of a signed-in area. It provides the session that its screens read. */
export function SessionStack(): ReactNode {
  const { session } = useSessionState();
  if (!session) return null;
  return (
    <SessionContext value={session} key={session.userId}>
      <QueryClientProvider client={session.queryClient}>
        <Stack screenOptions={{ headerShown: false }} />
      </QueryClientProvider>
    </SessionContext>
  );
}
