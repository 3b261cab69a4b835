import { Appearance } from 'react-native';

export interface SystemAppearance {
  /** Themes what the system draws for the app: the keyboard, dialogs and the navigation bar. */
  setColorScheme: (scheme: 'light' | 'dark' | 'system') => void;
}

export const deviceAppearance: SystemAppearance = {
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
