import type { ComponentType } from 'react';
import type { Credentials } from '@/services/api/generated/api.schemas';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './DateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { Speech } from './speech';
import type { Notifications } from './notifications';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './keyValueStore';
import type { Lifecycle } from './lifecycle';
import type { Network } from './network';
import type { SecureStore } from './secureStore';
import type { SignaturePadProps } from './SignaturePad';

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
  SignaturePad: ComponentType<SignaturePadProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SignInExtension?: ComponentType<SignInExtensionProps>;
  SettingsExtension?: ComponentType;
}
