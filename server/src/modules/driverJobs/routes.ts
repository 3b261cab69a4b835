import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { driverJobInputSchema } from './schemas.ts';
import { createDriverJob } from './service.ts';

export const driverJobRoutes = createRouter();

driverJobRoutes.openapi(
  createRoute({
    operationId: 'createDriverJob',
    summary: "Add a load to the caller's own run, and optionally start it",
    method: 'put',
    path: '/driver-jobs/{jobId}',
    ...requireAccess('driver', { allowSuspendedLicence: true }),
    request: {
      params: z.object({ jobId: idSchema }),
      body: describeJsonBody(driverJobInputSchema),
    },
    responses: mutationResponses,
  }),
  async (c) => {
    const { jobId } = c.req.valid('param');
    const result = await runMutation(c.var.scope, jobId, (mutation) =>
      createDriverJob(mutation, jobId, c.req.valid('json')),
    );
    return c.json(result, 200);
  },
);
