import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { shiftEndSchema, shiftStartSchema } from './schemas.ts';
import { endShift, startShift } from './service.ts';

const params = z.object({ shiftId: idSchema });

export const shiftRoutes = createRouter();

shiftRoutes.openapi(
  createRoute({
    operationId: 'startShift',
    summary: 'Open a shift with a passed pre-start',
    method: 'put',
    path: '/shifts/{shiftId}',
    ...requireAccess('driver', { allowSuspendedLicence: true }),
    request: { params, body: describeJsonBody(shiftStartSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { shiftId } = c.req.valid('param');
    const result = await runMutation(c.var.scope, shiftId, (mutation) =>
      startShift(mutation, shiftId, c.req.valid('json')),
    );
    return c.json(result, 200);
  },
);

shiftRoutes.openapi(
  createRoute({
    operationId: 'endShift',
    summary: 'Close a shift',
    method: 'put',
    path: '/shifts/{shiftId}/end',
    ...requireAccess('user', { allowSuspendedLicence: true }),
    request: { params, body: describeJsonBody(shiftEndSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { shiftId } = c.req.valid('param');
    const { mutationId, endAt } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      endShift(mutation, shiftId, endAt),
    );
    return c.json(result, 200);
  },
);
