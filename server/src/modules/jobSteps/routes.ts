import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { jobStepInputSchema } from './schemas.ts';
import { recordJobStep } from './service.ts';

export const jobStepRoutes = createRouter();

jobStepRoutes.openapi(
  createRoute({
    operationId: 'recordJobStep',
    summary: 'Append a step, with its captures, to a job',
    method: 'put',
    path: '/jobs/{jobId}/steps/{stepId}',
    ...requireAccess('driver', { allowSuspendedLicence: true }),
    request: {
      params: z.object({ jobId: idSchema, stepId: idSchema }),
      body: describeJsonBody(jobStepInputSchema),
    },
    responses: mutationResponses,
  }),
  async (c) => {
    const { jobId, stepId } = c.req.valid('param');
    const result = await runMutation(c.var.scope, stepId, (mutation) =>
      recordJobStep(mutation, jobId, stepId, c.req.valid('json')),
    );
    return c.json(result, 200);
  },
);
