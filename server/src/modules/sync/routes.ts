import { createRoute, z } from '@hono/zod-openapi';
import { describeResponses } from '../../http/openApi.ts';
import { respondWithJson } from '../../http/rawJson.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { syncPageSchema, type SyncPage } from './schemas.ts';
import { readSyncPage } from './service.ts';

export const syncRoutes = createRouter();

syncRoutes.openapi(
  createRoute({
    operationId: 'getSyncPage',
    summary: 'Read the changes since a cursor, or the working set without one',
    method: 'get',
    path: '/sync',
    ...requireAccess('user'),
    request: { query: z.object({ since: z.string().max(200).optional() }) },
    responses: describeResponses(syncPageSchema, 'One page of changes'),
  }),
  async (c) => {
    const page = await readSyncPage(c.var.scope, c.req.valid('query').since ?? null);
    return respondWithJson<SyncPage>(c, page);
  },
);
