import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const TARGET = { href: '/driver/messages', spokenText: 'Use gate 4' };

function setLaunchResponse(data) {
  const { getLastNotificationResponse, clearLastNotificationResponse } = ExpoNotifications;
  getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null),
  );
}

test('posts with its target, on a channel that it creates on Android', async () => {
  await createExpoNotifications().post({ id: 'thread', title: 'Title', body: 'Body', ...TARGET });
  expect(ExpoNotifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { identifier: 'thread', content: { data: TARGET }, trigger: { channelId: 'work' } },
  ]);
  const channelIds = ExpoNotifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['work'] : []);
});

test('reports the tap that launched the app once', () => {
  setLaunchResponse(TARGET);
  const notifications = createExpoNotifications();
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToTaps(listener);
  unsubscribe();
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('ignores a notification without a target', () => {
  setLaunchResponse({});
  const listener = jest.fn();
  createExpoNotifications().subscribeToTaps(listener);
  expect(listener).not.toHaveBeenCalled();
});
