import type { ComponentType } from 'react';
import type { Credentials } from '@/services/api/generated/api.schemas';
import type { PushGateway } from '@/services/push/pushGateway';
import type { Session } from '@/services/session/session';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './DateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileExporter } from './fileExporter';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './keyValueStore';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { LocationProvider } from './location';
import type { Maps } from './MapView';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PdfViewer } from './pdfViewer';
import type { SecureStore } from './secureStore';
import type { SignaturePadProps } from './SignaturePad';
import type { Speech } from './speech';
import type { SystemAppearance } from './systemAppearance';
import type { TextSharing } from './textSharing';

export interface SignInExtensionProps {
  onSignIn: (credentials: Credentials) => void;
}

/** Everything that an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  clock: Clock;
  network: Network;
  lifecycle: Lifecycle;
  storage: KeyValueStore;
  secureStore: SecureStore;
  /** Files that the system never purges. */
  documentFiles: FileStore;
  /** Files that can be downloaded again. */
  cacheFiles: FileStore;
  camera: Camera;
  documentPicker: DocumentPicker;
  haptics: Haptics;
  speech: Speech;
  notifications: Notifications;
  fileExporter: FileExporter;
  textSharing: TextSharing;
  pdfViewer: PdfViewer;
  maps: Maps;
  createPushGateway: (session: Session) => PushGateway;
  location: LocationProvider;
  links: Links;
  systemAppearance: SystemAppearance;
  SignaturePad: ComponentType<SignaturePadProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SignInExtension?: ComponentType<SignInExtensionProps>;
  SettingsExtension?: ComponentType;
}
