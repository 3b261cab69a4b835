import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { fatigueCorrectionSchema, restEventSchema } from './schemas.ts';
import { correctFatigueLog, recordRestEvent } from './service.ts';

export const fatigueRoutes = createRouter();

fatigueRoutes.openapi(
  createRoute({
    operationId: 'recordRestEvent',
    summary: 'Log the start or the end of a rest',
    method: 'put',
    path: '/fatigue-events/{eventId}',
    ...requireAccess('driver', { allowSuspendedLicence: true }),
    request: { params: z.object({ eventId: idSchema }), body: describeJsonBody(restEventSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { eventId } = c.req.valid('param');
    const result = await runMutation(c.var.scope, eventId, (mutation) =>
      recordRestEvent(mutation, eventId, c.req.valid('json')),
    );
    return c.json(result, 200);
  },
);

fatigueRoutes.openapi(
  createRoute({
    operationId: 'correctFatigueLog',
    summary: 'Add a forgotten rest, rest end or shift end, with a reason',
    method: 'post',
    path: '/fatigue-corrections',
    ...requireAccess('driver', { allowSuspendedLicence: true }),
    request: { body: describeJsonBody(fatigueCorrectionSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const correction = c.req.valid('json');
    const result = await runMutation(c.var.scope, correction.id, (mutation) =>
      correctFatigueLog(mutation, correction),
    );
    return c.json(result, 200);
  },
);
