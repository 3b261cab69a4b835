import { registerRootComponent } from 'expo';
import { isTaskDefined } from 'expo-task-manager';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// These need their native binary when they are imported.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = process.env.TEST_API_URL;
  jest.requireActual('@/index');
});

test.each(['location-updates', 'location-geofencing'])(
  'the production entry defines the task %s without rendering',
  (taskName) => {
    expect(isTaskDefined(taskName)).toBe(true);
  },
);

test('the production entry registers the root component', () => {
  expect(registerRootComponent).toHaveBeenCalledTimes(1);
});
