import { z } from '@hono/zod-openapi';
import { positionSchema } from '../positions/schemas.ts';
import { syncPageSchema } from '../sync/schemas.ts';

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('authenticate'),
    accessToken: z.string(),
    cursor: z.string().nullable(),
  }),
  z.object({ type: z.literal('resume'), cursor: z.string().nullable() }),
  z.object({ type: z.literal('ping') }),
]);

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('page'), page: syncPageSchema }),
  z.object({ type: z.literal('positions'), positions: z.array(positionSchema) }),
  z.object({ type: z.literal('pong') }),
]);

export type ClientMessage = z.infer<typeof clientMessageSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
