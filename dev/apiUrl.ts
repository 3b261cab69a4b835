import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev server runs on the computer that serves the bundle. */
export function getDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000';
  if (Platform.OS === 'web') {
    // Browser tests point each page at their own server through this key.
    return localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${port}`;
  }
  const [host = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];
  return `http://${host}:${port}`;
}
