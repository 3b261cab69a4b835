import { and, eq, inArray } from 'drizzle-orm';
import { messages } from '../../db/schema/index.ts';
import { canReceiveMessages, isUnreadMessage } from '../../domain/messages.ts';
import { ApiError } from '../../http/errors.ts';
import type { Mutation } from '../sync/mutation.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';
import { loadMessages } from './records.ts';
import type { MessageInput } from './schemas.ts';

export async function sendMessage(
  mutation: Mutation,
  messageId: string,
  { threadDriverId, body, sentAt }: MessageInput,
): Promise<void> {
  const { db, companyId, caller, now } = mutation;
  // A driver can see no other driver, so this also keeps them in their own thread.
  const driver = await loadVisibleRecord(mutation, 'users', threadDriverId);
  if (!canReceiveMessages(driver)) {
    const message = `threadDriverId ${threadDriverId} is not an active driver`;
    throw new ApiError('invalid_reference', message);
  }
  await db.insert(messages).values({
    companyId,
    id: messageId,
    threadDriverId,
    senderId: caller.userId,
    body,
    sentAt: sentAt < now ? sentAt : now,
    receivedAt: now,
  });
  mutation.recordChange('messages', messageId, [threadDriverId]);
}

/** Ignores the ids of messages that were not sent to the caller. The first reading stands. */
export async function markMessagesRead(mutation: Mutation, messageIds: string[]): Promise<void> {
  const { db, companyId, caller, now } = mutation;
  const visibleMessages = await loadMessages(mutation, { ids: messageIds });
  const unreadIds = visibleMessages
    .filter((message) => isUnreadMessage(message, caller.userId))
    .map((message) => message.id);
  await db
    .update(messages)
    .set({ readAt: now })
    .where(and(eq(messages.companyId, companyId), inArray(messages.id, unreadIds)));
  // Messages that another allocator read first are included, so the response shows them as read.
  for (const { id, threadDriverId } of visibleMessages) {
    mutation.recordChange('messages', id, [threadDriverId]);
  }
}
