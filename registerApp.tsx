import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { RuntimeContext } from '@/hooks/useRuntime';
import type { AppServices } from '@/services/device/appServices';
import { createRuntime } from '@/services/runtime';

/** The composition root. The runtime lives outside React, because a background task mounts no view. */
export function registerApp(services: AppServices): void {
  void SplashScreen.preventAutoHideAsync();
  const runtime = createRuntime(services);

  function App(): ReactNode {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={require.context('./app')} />
      </RuntimeContext>
    );
  }
  registerRootComponent(App);
}
