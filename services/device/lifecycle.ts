import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

export interface Lifecycle {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
  openSystemSettings: () => Promise<void>;
}

export const deviceLifecycle: Lifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is "inactive" under a system prompt, while the app is still visible.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => openSettings(),
};
