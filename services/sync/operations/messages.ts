import { markMessagesRead, sendMessage } from '@/services/api/generated/api';
import type { MessageInput } from '@/services/api/generated/api.schemas';
import type { OutboxOperation } from './operation';

const MAX_PREVIEW_LENGTH = 80;

const message: OutboxOperation<MessageInput & { id: string }> = {
  kind: 'capture',
  send: ({ id, ...input }, api) => sendMessage(id, input, api),
  apply(payload, records, senderId) {
    if (records.messages[payload.id]) return {};
    return { messages: [{ ...payload, senderId, receivedAt: null, readAt: null }] };
  },
  getRecordIds: ({ id }) => ({ writes: [id] }),
  describe: ({ body }) => ({
    icon: 'chatbubble-outline',
    title: 'Message',
    detail: body.length > MAX_PREVIEW_LENGTH ? `${body.slice(0, MAX_PREVIEW_LENGTH)}…` : body,
  }),
};

const messageReceipt: OutboxOperation<{ id: string; messageIds: string[]; readAt: string }> = {
  kind: 'receipt',
  send: ({ id, messageIds }, api) => markMessagesRead({ mutationId: id, messageIds }, api),
  apply: ({ messageIds, readAt }, records) => ({
    messages: messageIds
      .flatMap((id) => records.messages[id] ?? [])
      .filter((storedMessage) => storedMessage.readAt === null)
      .map((unreadMessage) => ({ ...unreadMessage, readAt })),
  }),
  getRecordIds: () => ({ writes: [] }),
  describe: () => ({ icon: 'eye-outline', title: 'Messages read' }),
};

export const messageOperations = { message, messageReceipt };
