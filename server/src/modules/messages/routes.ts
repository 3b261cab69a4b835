import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody, describeResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { loadOlderMessages } from './records.ts';
import {
  messageInputSchema,
  messagePageSchema,
  messageReceiptSchema,
  olderMessagesQuerySchema,
} from './schemas.ts';
import { markMessagesRead, sendMessage } from './service.ts';

export const messageRoutes = createRouter();

messageRoutes.openapi(
  createRoute({
    operationId: 'sendMessage',
    summary: "Add a message to a driver's thread",
    method: 'put',
    path: '/messages/{messageId}',
    ...requireAccess('user', { allowSuspendedLicence: true }),
    request: {
      params: z.object({ messageId: idSchema }),
      body: describeJsonBody(messageInputSchema),
    },
    responses: mutationResponses,
  }),
  async (c) => {
    const { messageId } = c.req.valid('param');
    const result = await runMutation(c.var.scope, messageId, (mutation) =>
      sendMessage(mutation, messageId, c.req.valid('json')),
    );
    return c.json(result, 200);
  },
);

messageRoutes.openapi(
  createRoute({
    operationId: 'markMessagesRead',
    summary: 'Record that the caller has read messages',
    method: 'post',
    path: '/messages/receipts',
    ...requireAccess('user', { allowSuspendedLicence: true }),
    request: { body: describeJsonBody(messageReceiptSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { mutationId, messageIds } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      markMessagesRead(mutation, messageIds),
    );
    return c.json(result, 200);
  },
);

messageRoutes.openapi(
  createRoute({
    operationId: 'getOlderMessages',
    summary: 'Read a page of the messages that are too old to sync',
    method: 'get',
    path: '/messages',
    ...requireAccess('user'),
    request: { query: olderMessagesQuerySchema },
    responses: describeResponses(messagePageSchema, 'A page of one thread'),
  }),
  async (c) => c.json(await loadOlderMessages(c.var.scope, c.req.valid('query')), 200),
);
