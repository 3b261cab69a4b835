import { createRoute, z } from '@hono/zod-openapi';
import { ApiError } from '../../http/errors.ts';
import { describeResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    operationId: 'getHealth',
    summary: 'Check that the server can query its database',
    method: 'get',
    path: '/health',
    responses: describeResponses(
      z.object({ status: z.literal('ok') }).openapi('Health'),
      'Healthy',
    ),
  }),
  async (c) => {
    try {
      await c.var.dependencies.db.execute('select 1');
    } catch {
      throw new ApiError('unavailable', 'The database is unreachable');
    }
    return c.json({ status: 'ok' as const }, 200);
  },
);
