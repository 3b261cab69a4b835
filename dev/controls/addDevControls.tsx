import type { AppServices } from '@/services/device/appServices';
import { ClockControls } from '../panel/ClockControls';
import { DeviceControls } from '../panel/DeviceControls';
import { DevPanel } from '../panel/DevPanel';
import { LocationControls } from '../panel/LocationControls';
import { PushControls } from '../panel/PushControls';
import { SpeechLog } from '../panel/SpeechLog';
import { createScriptedPushGateway, mergePushGateways } from '../push/scriptedPushGateway';
import { TestLogins } from '../TestLogins';
import { createDevStore } from './devState';
import { createLocationSimulator } from './locationSimulator';
import { createSwitchableNetwork } from './switchableNetwork';

/** Puts `services` under the dev panel's control, and adds the panel and the test logins. */
export function addDevControls(services: AppServices): AppServices {
  const store = createDevStore();
  const simulator = createLocationSimulator(services, store);
  const pushGateway = createScriptedPushGateway();
  return {
    ...services,
    clock: { now: () => new Date(Date.now() + store.getState().clockOffsetMs) },
    network: createSwitchableNetwork(services.network, store),
    location: simulator.location,
    links: simulator.links,
    camera: {
      ...services.camera,
      takePhoto: async () =>
        store.getState().isCameraDenied ? { status: 'denied' } : services.camera.takePhoto(),
    },
    speech: {
      ...services.speech,
      speak(text) {
        store.setState(({ spokenTexts }) => ({ spokenTexts: [text, ...spokenTexts] }));
        services.speech.speak(text);
      },
    },
    createPushGateway: (session) =>
      mergePushGateways(services.createPushGateway(session), pushGateway),
    SignInExtension: TestLogins,
    SettingsExtension: () => (
      <DevPanel>
        {(closePanel) => (
          <>
            <DeviceControls store={store} />
            <ClockControls store={store} />
            <LocationControls store={simulator.store} />
            <SpeechLog store={store} />
            <PushControls gateway={pushGateway} onClose={closePanel} />
          </>
        )}
      </DevPanel>
    ),
  };
}
