import '@expo/metro-runtime';
import { registerApp } from '@/registerApp';
import type { AppServices } from '@/services/device/appServices';
import { Platform } from 'react-native';
import { getDevApiUrl } from './apiUrl';
import { addDevControls } from './controls/addDevControls';

function createPlatformServices(apiUrl: string): AppServices {
  // Each side is loaded on demand, because it throws when imported on the other.
  if (Platform.OS === 'web') {
    const browser =
      require('./browser/createBrowserServices') as typeof import('./browser/createBrowserServices');
    return browser.createBrowserServices(apiUrl);
  }
  const device =
    require('@/services/device/createDeviceServices') as typeof import('@/services/device/createDeviceServices');
  return device.createDeviceServices(apiUrl);
}

registerApp(addDevControls(createPlatformServices(getDevApiUrl())));
