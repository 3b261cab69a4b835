import { z } from '@hono/zod-openapi';
import { MAX_MESSAGE_LENGTH } from '../../domain/limits.ts';
import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';

export const messageSchema = z
  .object({
    id: idSchema,
    threadDriverId: idSchema,
    senderId: idSchema,
    body: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
    sentAt: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .openapi('Message');

export type Message = z.infer<typeof messageSchema>;
