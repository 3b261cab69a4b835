import { useMemo } from 'react';
import { compareNames } from '@/server/src/domain/comparators';
import { canReceiveMessages, compareMessages, isUnreadMessage } from '@/server/src/domain/messages';
import type { Message, User } from '@/services/api/generated/api.schemas';
import { useSession } from '../session/useSession';
import { useRecordList } from '../sync/useRecords';

export interface Thread {
  /** The driver's id. */
  id: string;
  driver: User;
  latestMessage: Message | null;
  unreadCount: number;
}

function compareThreads(first: Thread, second: Thread): number {
  if (first.latestMessage && second.latestMessage)
    return compareMessages(second.latestMessage, first.latestMessage);
  return (
    Number(!first.latestMessage) - Number(!second.latestMessage) ||
    compareNames(first.driver.name, second.driver.name)
  );
}

function buildThreads(users: User[], messages: Message[], userId: string): Thread[] {
  const threadsById = new Map<string, Thread>(
    users.map((user) => [
      user.id,
      { id: user.id, driver: user, latestMessage: null, unreadCount: 0 },
    ]),
  );
  for (const message of messages) {
    const thread = threadsById.get(message.threadDriverId);
    if (!thread) continue;
    if (isUnreadMessage(message, userId)) thread.unreadCount += 1;
    if (!thread.latestMessage || compareMessages(message, thread.latestMessage) >= 0)
      thread.latestMessage = message;
  }
  return [...threadsById.values()]
    .filter(({ driver, latestMessage }) => latestMessage !== null || canReceiveMessages(driver))
    .sort(compareThreads);
}

/** An allocator's threads: the latest activity first, then the other drivers by name. */
export function useThreads(): Thread[] {
  const { userId } = useSession();
  const users = useRecordList('users');
  const messages = useRecordList('messages');
  return useMemo(() => buildThreads(users, messages, userId), [users, messages, userId]);
}
