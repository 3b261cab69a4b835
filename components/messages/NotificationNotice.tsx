import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useRuntime';

/** Appears while notifications are off. A tap asks for permission, or opens the phone's settings. */
export function NotificationNotice(): ReactNode {
  const { notifications, lifecycle } = useServices();
  const { data: permission, refetch } = useQuery({
    // The permission is read again whenever the user returns to the screen.
    queryKey: ['notificationPermission', useIsForeground(), useIsFocused()],
    queryFn: notifications.getPermission,
    placeholderData: keepPreviousData,
  });

  async function enableNotifications(): Promise<void> {
    if (permission?.canAskAgain) await notifications.requestPermission();
    else await lifecycle.openSystemSettings();
    await refetch();
  }

  if (!permission || permission.granted) return null;
  return (
    <Banner
      tone="info"
      icon="notifications-off-outline"
      title="Turn on notifications"
      message="So that you don't miss anything urgent."
      onPress={() => void enableNotifications()}
    />
  );
}
