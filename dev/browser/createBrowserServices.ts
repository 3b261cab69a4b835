import './preview.css';
import type { AppServices } from '@/services/device/appServices';
import { systemClock } from '@/services/device/clock';
import { expoHaptics } from '@/services/device/haptics';
import { deviceLifecycle } from '@/services/device/lifecycle';
import { deviceNetwork } from '@/services/device/network';
import { expoSpeech } from '@/services/device/speech';
import { createSyncPushGateway } from '@/services/push/syncPushGateway';
import { showToast } from '@/utils/toast';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeLocation } from '../fakeLocation';
import { createFakeNotifications } from '../fakeNotifications';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserFileExporter } from './browserFileExporter';
import { browserMaps } from './browserMaps';
import { browserPdfViewer } from './browserPdfViewer';
import { BrowserSignaturePad } from './BrowserSignaturePad';
import { clipboardTextSharing } from './clipboardTextSharing';
import { createFakeCamera } from './fakeCamera';
import { createIndexedDbFileStore } from './indexedDbFileStore';

/** The real adapters where a browser has the capability, and stand-ins where it does not. */
export function createBrowserServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    clock: systemClock,
    network: deviceNetwork,
    lifecycle: {
      ...deviceLifecycle,
      openSystemSettings: async () => showToast('info', 'A phone opens its Settings app here'),
    },
    storage: AsyncStorage,
    secureStore: AsyncStorage,
    documentFiles: createIndexedDbFileStore('documents'),
    cacheFiles: createIndexedDbFileStore('cache'),
    camera: createFakeCamera(),
    documentPicker: browserDocumentPicker,
    haptics: expoHaptics,
    speech: expoSpeech,
    notifications: createFakeNotifications(),
    fileExporter: browserFileExporter,
    textSharing: clipboardTextSharing,
    pdfViewer: browserPdfViewer,
    maps: browserMaps,
    createPushGateway: createSyncPushGateway,
    location: createFakeLocation(),
    links: { openUrl: async (url) => void window.open(url) },
    systemAppearance: { setColorScheme: () => undefined },
    SignaturePad: BrowserSignaturePad,
    DateTimePicker: BrowserDateTimePicker,
  };
}
