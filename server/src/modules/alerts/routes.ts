import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { alertResolutionSchema } from './schemas.ts';
import { resolveAlert } from './service.ts';

export const alertRoutes = createRouter();

alertRoutes.openapi(
  createRoute({
    operationId: 'resolveAlert',
    summary: 'Resolve an alert with a note',
    method: 'put',
    path: '/alerts/{alertId}/resolution',
    ...requireAccess('allocator'),
    request: {
      params: z.object({ alertId: idSchema }),
      body: describeJsonBody(alertResolutionSchema),
    },
    responses: mutationResponses,
  }),
  async (c) => {
    const { alertId } = c.req.valid('param');
    const { mutationId, note } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      resolveAlert(mutation, alertId, note),
    );
    return c.json(result, 200);
  },
);
