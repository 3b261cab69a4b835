import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { createSyncPushGateway } from '@/services/push/syncPushGateway';
import type { AppServices } from './appServices';
import { expoCamera } from './camera';
import { systemClock } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { expoDocumentPicker } from './documentPicker';
import { expoFileExporter } from './fileExporter';
import { createExpoFileStore } from './fileStore';
import { expoHaptics } from './haptics';
import { deviceLifecycle } from './lifecycle';
import { expoLinks } from './links';
import { expoLocation } from './location';
import { googleMaps } from './MapView';
import { deviceNetwork } from './network';
import { createExpoNotifications } from './notifications';
import { devicePdfViewer } from './pdfViewer';
import { expoSecureStore } from './secureStore';
import { SignaturePad } from './SignaturePad';
import { expoSpeech } from './speech';
import { deviceAppearance } from './systemAppearance';
import { deviceTextSharing } from './textSharing';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    clock: systemClock,
    network: deviceNetwork,
    lifecycle: deviceLifecycle,
    storage: AsyncStorage,
    secureStore: expoSecureStore,
    documentFiles: createExpoFileStore(Paths.document),
    cacheFiles: createExpoFileStore(Paths.cache),
    camera: expoCamera,
    documentPicker: expoDocumentPicker,
    haptics: expoHaptics,
    speech: expoSpeech,
    notifications: createExpoNotifications(),
    fileExporter: expoFileExporter,
    textSharing: deviceTextSharing,
    pdfViewer: devicePdfViewer,
    maps: googleMaps,
    createPushGateway: createSyncPushGateway,
    location: expoLocation,
    links: expoLinks,
    systemAppearance: deviceAppearance,
    SignaturePad,
    DateTimePicker,
  };
}
