import { z } from '@hono/zod-openapi';
import { MAX_MESSAGE_LENGTH } from '../../domain/limits.ts';
import { MAX_RECEIPT_MESSAGES } from '../../domain/messages.ts';
import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';

export const messageInputSchema = z
  .object({
    threadDriverId: idSchema,
    body: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
    sentAt: instantSchema,
  })
  .openapi('MessageInput');

export const messageSchema = z
  .object({
    id: idSchema,
    ...messageInputSchema.shape,
    senderId: idSchema,
    receivedAt: instantSchema.nullable().describe('Null only on a phone, until the server has it'),
    readAt: instantSchema.nullable(),
  })
  .openapi('Message');

export const messageReceiptSchema = z
  .object({ mutationId: idSchema, messageIds: z.array(idSchema).min(1).max(MAX_RECEIPT_MESSAGES) })
  .openapi('MessageReceipt');

export const olderMessagesQuerySchema = z.object({
  threadDriverId: idSchema,
  cursor: idSchema.optional().describe('The nextCursor of the previous page'),
});

export const messagePageSchema = z
  .object({
    messages: z.array(messageSchema).describe('Newest first'),
    nextCursor: idSchema.nullable(),
  })
  .openapi('MessagePage');

export type Message = z.infer<typeof messageSchema>;
export type MessageInput = z.infer<typeof messageInputSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type OlderMessagesQuery = z.infer<typeof olderMessagesQuerySchema>;
