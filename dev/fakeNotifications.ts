import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from '@/services/device/notifications';
import { createStore, type StoreApi } from 'zustand';

type PostedNotification = LocalNotification & { date?: Date };

interface TrayState {
  /** The shown and scheduled notifications, oldest first. */
  posted: PostedNotification[];
  isPermissionDenied: boolean;
  /** A tap that no listener has received yet, as on a cold start. */
  launchTarget: NotificationTarget | null;
}

export interface FakeNotifications extends Notifications {
  store: StoreApi<TrayState>;
  tap: (target: NotificationTarget) => void;
}

/** A notification tray in memory, for the browser preview and for tests. */
export function createFakeNotifications(): FakeNotifications {
  const store = createStore<TrayState>(() => ({
    posted: [],
    isPermissionDenied: false,
    launchTarget: null,
  }));
  const tapListeners = new Set<(target: NotificationTarget) => void>();
  const listOthers = (id: string): PostedNotification[] =>
    store.getState().posted.filter((posted) => posted.id !== id);

  return {
    store,
    tap(target) {
      if (tapListeners.size === 0) store.setState({ launchTarget: target });
      tapListeners.forEach((listener) => listener(target));
    },
    getPermission: async () => ({
      granted: !store.getState().isPermissionDenied,
      canAskAgain: false,
    }),
    requestPermission: async () => !store.getState().isPermissionDenied,
    post: async (notification, date) =>
      store.setState({ posted: [...listOthers(notification.id), { ...notification, date }] }),
    cancel: async (id) => store.setState({ posted: listOthers(id) }),
    dismiss: async (id) => store.setState({ posted: listOthers(id) }),
    clear: async () => store.setState({ posted: [] }),
    subscribeToTaps(listener) {
      const { launchTarget } = store.getState();
      store.setState({ launchTarget: null });
      if (launchTarget) listener(launchTarget);
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}

export function isFakeNotifications(
  notifications: Notifications,
): notifications is FakeNotifications {
  return 'tap' in notifications;
}
