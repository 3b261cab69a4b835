import { execFileSync } from 'node:child_process';

let modResults;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  modResults = JSON.parse(output)._internal.modResults;
});

function listAndroidPermissions() {
  return modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
}

test('declares the Android permission for exact rest warnings', () => {
  expect(listAndroidPermissions()).toContain('android.permission.SCHEDULE_EXACT_ALARM');
});

test('declares the Android permissions that background tracking needs', () => {
  expect(listAndroidPermissions()).toEqual(
    expect.arrayContaining([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ]),
  );
});

test('declares the iOS location background mode', () => {
  expect(modResults.ios.infoPlist.UIBackgroundModes).toContain('location');
});

test.each([
  ['NSLocationWhenInUseUsageDescription', /waiting time/],
  ['NSLocationAlwaysAndWhenInUseUsageDescription', /on shift.*allocators/],
  ['NSCameraUsageDescription', /dockets/],
])('says in %s what the permission is for', (key, expectedText) => {
  expect(modResults.ios.infoPlist[key]).toMatch(expectedText);
});
