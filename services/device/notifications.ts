import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

const CHANNEL_ID = 'work';

const targetSchema = z.object({
  /** The route that a tap opens. */
  href: z.string(),
  /** Read aloud after a tap. */
  spokenText: z.string().optional(),
});

export type NotificationTarget = z.infer<typeof targetSchema>;

export interface LocalNotification extends NotificationTarget {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
}

export interface Notifications {
  getPermission: () => Promise<{ granted: boolean; canAskAgain: boolean }>;
  requestPermission: () => Promise<boolean>;
  /** Shows the notification at `date`, or at once without one. */
  post: (notification: LocalNotification, date?: Date) => Promise<void>;
  /** Removes a notification that is scheduled and not yet shown. */
  cancel: (id: string) => Promise<void>;
  /** Removes a shown notification from the tray. */
  dismiss: (id: string) => Promise<void>;
  /** Removes every shown and scheduled notification. */
  clear: () => Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => () => void;
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Jobs, messages and rests',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export function createExpoNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => ExpoNotifications.getPermissionsAsync(),

    async requestPermission() {
      // Android 13 shows the permission prompt only once a channel exists.
      await createChannel();
      return (await ExpoNotifications.requestPermissionsAsync()).granted;
    },

    async post({ id, title, body, ...target }, date) {
      // Before Android 13 no permission is requested, so the channel may not exist yet.
      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: target },
        trigger: date
          ? {
              type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
              date,
              channelId: CHANNEL_ID,
            }
          : { channelId: CHANNEL_ID },
      });
    },

    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => ExpoNotifications.dismissNotificationAsync(id),

    async clear() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps(listener) {
      function reportTap(response: ExpoNotifications.NotificationResponse | null): void {
        const { data: target } = targetSchema.safeParse(
          response?.notification.request.content.data,
        );
        if (!target) return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(target);
      }
      reportTap(ExpoNotifications.getLastNotificationResponse());
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
