import { createRoute, z } from '@hono/zod-openapi';
import { describeJsonBody, describeResponses, errorResponse } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { positionBatchSchema, positionSchema } from './schemas.ts';
import { insertPositions, loadLatestPositions } from './service.ts';

export const positionRoutes = createRouter();

positionRoutes.openapi(
  createRoute({
    operationId: 'sendPositions',
    summary: "Store a batch of the driver's positions",
    method: 'post',
    path: '/positions',
    ...requireAccess('driver'),
    request: { body: describeJsonBody(positionBatchSchema) },
    responses: {
      204: { description: 'Stored, except repeats and any dated in the future' },
      default: errorResponse,
    },
  }),
  async (c) => {
    await insertPositions(c.var.scope, c.req.valid('json').positions);
    return c.body(null, 204);
  },
);

positionRoutes.openapi(
  createRoute({
    operationId: 'getLatestPositions',
    summary: "Read each driver's latest position",
    method: 'get',
    path: '/positions',
    ...requireAccess('allocator'),
    responses: describeResponses(z.array(positionSchema), 'One position per driver'),
  }),
  async (c) => {
    const { db, caller } = c.var.scope;
    return c.json(await loadLatestPositions(db, caller.companyId), 200);
  },
);
