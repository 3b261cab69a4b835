import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { NotificationRouter } from '@/components/messages/NotificationRouter';
import { AppProviders } from '@/components/navigation/AppProviders';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAccessLevel } from '@/hooks/session/useAccessLevel';
import { useSessionState } from '@/hooks/session/useSession';
import { useRuntime } from '@/hooks/useRuntime';

export { ErrorBoundary } from '@/components/navigation/ErrorBoundary';

function RootStack(): ReactNode {
  const { sessions } = useRuntime();
  const { status } = useSessionState();
  const accessLevel = useAccessLevel();

  useEffect(() => {
    if (status !== 'restoring') SplashScreen.hide();
  }, [status]);

  if (status === 'restoring') return null;
  if (status === 'failed') {
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Couldn't open your saved work"
          message="Nothing has been deleted. Check that the phone has free storage."
          action={{ label: 'Retry', icon: 'refresh', onPress: () => void sessions.restore() }}
        />
      </Screen>
    );
  }

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={accessLevel === 'signedOut'}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === 'suspended'}>
        <Stack.Screen name="suspended" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === 'driver'}>
        <Stack.Screen name="driver" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === 'allocator' || accessLevel === 'admin'}>
        <Stack.Screen name="allocator" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === 'admin'}>
        <Stack.Screen name="admin" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel !== 'signedOut' && accessLevel !== 'suspended'}>
        <Stack.Screen name="(shared)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
      <NotificationRouter />
    </AppProviders>
  );
}
