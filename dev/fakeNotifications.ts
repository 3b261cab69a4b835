import { createStore, type StoreApi } from 'zustand';
import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from '@/services/device/notifications';

export type PostedNotification = LocalNotification & { date?: Date };

export interface FakeNotifications extends Notifications {
  /** The shown and scheduled notifications, oldest first. */
  store: StoreApi<{ posted: PostedNotification[] }>;
  tap: (target: NotificationTarget) => void;
}

/** A notification tray in memory, for the browser preview and for tests. */
export function createFakeNotifications(): FakeNotifications {
  const store = createStore<{ posted: PostedNotification[] }>(() => ({ posted: [] }));
  const tapListeners = new Set<(target: NotificationTarget) => void>();
  const listOthers = (id: string): PostedNotification[] =>
    store.getState().posted.filter((posted) => posted.id !== id);

  return {
    store,
    tap: (target) => tapListeners.forEach((listener) => listener(target)),
    requestPermission: async () => true,
    post: async (notification, date) =>
      store.setState({ posted: [...listOthers(notification.id), { ...notification, date }] }),
    cancel: async (id) => store.setState({ posted: listOthers(id) }),
    clear: async () => store.setState({ posted: [] }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
