import type { ExpoConfig } from 'expo/config';

const BRAND_NAVY = '#0D3150';
/** Android draws only the alpha channel of a notification's icon. */
const NOTIFICATION_ICON = './assets/notification-icon.png';
const BACKGROUND_LOCATION_USAGE =
  'While you are on shift, Tareline shares your location with your allocators and records waiting time, even with the screen locked.';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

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
    permissions: [
      // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Without it, Android 12 and later may deliver a scheduled rest warning late.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
  },
  // The map view crashes without a key, so the Board checks this before it mounts one.
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_NAVY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tareline uses your location to record arrivals, waiting time and where each proof is taken.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USAGE,
        locationAlwaysPermission: BACKGROUND_LOCATION_USAGE,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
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
