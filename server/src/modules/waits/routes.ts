import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { loadJobForCapture } from '../jobs/captureAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { waitEventWriteSchema } from './schemas.ts';
import { saveWaitEvent } from './service.ts';

export const waitRoutes = createRouter();

waitRoutes.openapi(
  createRoute({
    operationId: 'saveWaitEvent',
    summary: 'Open or close a wait at a stop of a job',
    method: 'put',
    path: '/jobs/{jobId}/waits/{waitId}',
    ...requireAccess('driver', { allowSuspendedLicence: true }),
    request: {
      params: z.object({ jobId: idSchema, waitId: idSchema }),
      body: describeJsonBody(waitEventWriteSchema),
    },
    responses: mutationResponses,
  }),
  async (c) => {
    const { jobId, waitId } = c.req.valid('param');
    const { mutationId, ...wait } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, async (mutation) => {
      const job = await loadJobForCapture(mutation, jobId);
      await saveWaitEvent(mutation, job, { ...wait, id: waitId });
    });
    return c.json(result, 200);
  },
);
