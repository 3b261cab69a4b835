import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { reportProblem } from './problems.ts';
import { alertResolutionSchema, problemReportSchema } from './schemas.ts';
import { resolveAlert } from './service.ts';

const params = z.object({ alertId: idSchema });

export const alertRoutes = createRouter();

alertRoutes.openapi(
  createRoute({
    operationId: 'reportProblem',
    summary: "Raise an alert from a driver's problem report",
    method: 'put',
    path: '/alerts/{alertId}',
    ...requireAccess('driver', { allowSuspendedLicence: true }),
    request: { params, body: describeJsonBody(problemReportSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { alertId } = c.req.valid('param');
    const result = await runMutation(c.var.scope, alertId, (mutation) =>
      reportProblem(mutation, alertId, c.req.valid('json')),
    );
    return c.json(result, 200);
  },
);

alertRoutes.openapi(
  createRoute({
    operationId: 'resolveAlert',
    summary: 'Resolve an alert with a note',
    method: 'put',
    path: '/alerts/{alertId}/resolution',
    ...requireAccess('allocator'),
    request: { params, body: describeJsonBody(alertResolutionSchema) },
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
