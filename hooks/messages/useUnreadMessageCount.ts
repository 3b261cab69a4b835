import { useMemo } from 'react';
import { isUnreadMessage } from '@/server/src/domain/messages';
import { useSession } from '../session/useSession';
import { useRecordList } from '../sync/useRecords';

export function useUnreadMessageCount(): number {
  const { userId } = useSession();
  const messages = useRecordList('messages');
  return useMemo(
    () => messages.filter((message) => isUnreadMessage(message, userId)).length,
    [messages, userId],
  );
}
