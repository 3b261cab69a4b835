import type { AppServices } from '@/services/device/appServices';
import { DevPanel } from '../panel/DevPanel';
import { TestLogins } from '../TestLogins';
import { createDevStore } from './devState';
import { createSwitchableNetwork } from './switchableNetwork';

/** Puts `services` under the dev panel's control, and adds the panel and the test logins. */
export function addDevControls(services: AppServices): AppServices {
  const store = createDevStore();
  return {
    ...services,
    clock: { now: () => new Date(Date.now() + store.getState().clockOffsetMs) },
    network: createSwitchableNetwork(services.network, store),
    camera: {
      ...services.camera,
      takePhoto: async () =>
        store.getState().isCameraDenied ? { status: 'denied' } : services.camera.takePhoto(),
    },
    SignInExtension: TestLogins,
    SettingsExtension: () => <DevPanel store={store} />,
  };
}
