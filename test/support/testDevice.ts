import { advanceClock, createDevStore } from '@/dev/controls/devState';
import { createSwitchableNetwork } from '@/dev/controls/switchableNetwork';
import { createFakeLocation } from '@/dev/fakeLocation';
import { createFakeNotifications } from '@/dev/fakeNotifications';
import { createSyncPushGateway } from '@/services/push/syncPushGateway';
import { createFakeCamera } from './fakes/camera';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { FakeSignaturePad } from './fakes/FakeSignaturePad';
import { createFakeFileExporter } from './fakes/fileExporter';
import { createFakeFileStore } from './fakes/fileStore';
import { createFakeKeyValueStore } from './fakes/keyValueStore';
import { createFakeLifecycle } from './fakes/lifecycle';
import { createFakeMaps } from './fakes/maps';
import { createTestNetwork } from './fakes/network';
import { createFakePdfViewer } from './fakes/pdfViewer';

/** A phone: its storage and files outlive the runtimes that are started on it. */
export function createTestDevice(serviceOverrides = {}) {
  const devStore = createDevStore();
  const disk = new Map();
  const network = createTestNetwork();
  return {
    devStore,
    disk,
    network,
    setOffline: (isOffline) => devStore.setState({ isOffline }),
    advanceClock: (durationMs) => advanceClock(devStore, durationMs),
    services: {
      apiUrl: process.env.TEST_API_URL,
      clock: { now: () => new Date(Date.now() + devStore.getState().clockOffsetMs) },
      network: createSwitchableNetwork(network, devStore),
      lifecycle: createFakeLifecycle(),
      storage: createFakeKeyValueStore(),
      secureStore: createFakeKeyValueStore(),
      documentFiles: createFakeFileStore(disk, 'file:///documents'),
      cacheFiles: createFakeFileStore(disk, 'file:///cache'),
      camera: createFakeCamera(disk),
      haptics: { signalSuccess: jest.fn(), signalError: jest.fn() },
      documentPicker: { pickFile: jest.fn(async () => null) },
      speech: { speak: jest.fn(), stop: jest.fn() },
      notifications: createFakeNotifications(),
      fileExporter: createFakeFileExporter(disk),
      textSharing: { shareText: jest.fn(async () => undefined) },
      pdfViewer: createFakePdfViewer(),
      maps: createFakeMaps(),
      createPushGateway: createSyncPushGateway,
      location: createFakeLocation(),
      links: { openUrl: jest.fn(async () => undefined) },
      systemAppearance: { setColorScheme: jest.fn() },
      SignaturePad: FakeSignaturePad,
      DateTimePicker: FakeDateTimePicker,
      ...serviceOverrides,
    },
  };
}
