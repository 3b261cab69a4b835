import type { ExpoConfig } from 'expo/config';

const BRAND_NAVY = '#0D3150';

const config: ExpoConfig = {
  name: 'Tareline',
  slug: 'tareline',
  scheme: 'tareline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'au.com.tareline.app' },
  android: {
    package: 'au.com.tareline.app',
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: BRAND_NAVY },
    // A restored backup would replay another phone's outbox and cache.
    allowBackup: false,
  },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 280, backgroundColor: BRAND_NAVY },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tareline uses the camera to photograph dockets, loads and faults.',
        photosPermission: 'Tareline attaches photos to dockets, loads and faults.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
