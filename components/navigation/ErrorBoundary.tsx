import { useNavigation, useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { AppProviders } from './AppProviders';

/** Replaces the root layout after a render error, so it brings its own providers. */
export function ErrorBoundary(): ReactNode {
  const navigation = useNavigation();
  const { name } = useRoute();

  // The `retry` prop would reopen the link that launched the app, which may be what threw.
  function remountRootLayout(): void {
    navigation.dispatch({ type: 'RESET', payload: { routes: [{ name }] } });
  }

  return (
    <AppProviders>
      <Screen
        footer={<Button icon="refresh" label="Reopen Tareline" onPress={remountRootLayout} />}
      >
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Your records and drafts are safe on this phone."
        />
      </Screen>
    </AppProviders>
  );
}
