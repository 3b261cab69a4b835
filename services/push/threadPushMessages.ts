import { compareMessages, isUnreadMessage } from '@/server/src/domain/messages';
import type { Message } from '@/services/api/generated/api.schemas';
import type { Records } from '@/services/sync/records';
import { formatCount } from '@/utils/textFormat';
import type { PushMessage } from './pushGateway';

/** After a long time offline, only the newest messages of a thread are shown and spoken. */
const MAX_ANNOUNCED_MESSAGES = 3;

/** One id per thread, so a newer notification replaces the older one. */
export function buildThreadNotificationId(threadDriverId: string): string {
  return `thread.${threadDriverId}`;
}

function describeThread(newMessages: Message[], records: Records, userId: string): PushMessage[] {
  const latest = newMessages.at(-1);
  if (!latest) return [];
  const { threadDriverId, senderId } = latest;
  const senderName = records.users[senderId]?.name ?? 'Your allocator';
  const bodies = newMessages.slice(-MAX_ANNOUNCED_MESSAGES).map((message) => message.body);
  const subject = newMessages.length > 1 ? formatCount(newMessages.length, 'message') : 'Message';
  return [
    {
      id: buildThreadNotificationId(threadDriverId),
      title: senderName,
      body: bodies.join('\n'),
      href:
        threadDriverId === userId ? '/driver/messages' : `/allocator/messages/${threadDriverId}`,
      spokenText: `${subject} from ${senderName}. ${bodies.join('\n')}`,
    },
  ];
}

/** Returns one push message for each thread with unread messages that `previous` lacks. */
export function listThreadPushMessages(
  previous: Records,
  records: Records,
  userId: string,
): PushMessage[] {
  if (records.messages === previous.messages) return [];
  const newMessages = Object.values(records.messages)
    .filter((message) => !previous.messages[message.id] && isUnreadMessage(message, userId))
    .sort(compareMessages);
  const threadDriverIds = new Set(newMessages.map((message) => message.threadDriverId));
  return [...threadDriverIds].flatMap((driverId) =>
    describeThread(
      newMessages.filter((message) => message.threadDriverId === driverId),
      records,
      userId,
    ),
  );
}
