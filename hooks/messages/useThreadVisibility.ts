import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { isUnreadMessage, MAX_RECEIPT_MESSAGES } from '@/server/src/domain/messages';
import { buildThreadNotificationId } from '@/services/push/threadPushMessages';
import { generateId } from '@/utils/ids';
import { showSaveFailure } from '@/utils/toast';
import { useSession } from '../session/useSession';
import { useRecords } from '../sync/useRecords';
import { useIsForeground } from '../useIsForeground';

/** While the thread is on screen, marks its messages as read and suppresses its notification. */
export function useThreadVisibility(threadDriverId: string): void {
  const { outbox, openThreadStore, services, userId } = useSession();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const unreadIds = useRecords((records) =>
    Object.values(records.messages)
      .filter((message) => message.threadDriverId === threadDriverId)
      .filter((message) => isUnreadMessage(message, userId))
      .slice(0, MAX_RECEIPT_MESSAGES)
      .map((message) => message.id),
  );

  useEffect(() => {
    if (!isVisible) return undefined;
    openThreadStore.setState({ threadDriverId });
    void services.notifications.dismiss(buildThreadNotificationId(threadDriverId));
    return () => openThreadStore.setState({ threadDriverId: null });
  }, [isVisible, openThreadStore, services, threadDriverId]);

  useEffect(() => {
    if (!isVisible || unreadIds.length === 0) return;
    const readAt = services.clock.now().toISOString();
    outbox
      .enqueue('messageReceipt', { id: generateId(), messageIds: unreadIds, readAt })
      .catch(showSaveFailure);
  }, [isVisible, outbox, services, unreadIds]);
}
