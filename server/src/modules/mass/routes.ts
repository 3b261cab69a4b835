import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { massRecordInputSchema } from './schemas.ts';
import { recordMass } from './service.ts';

export const massRoutes = createRouter();

massRoutes.openapi(
  createRoute({
    operationId: 'recordMass',
    summary: "Append a weighing of the shift's vehicle to a job",
    method: 'put',
    path: '/jobs/{jobId}/mass-records/{recordId}',
    ...requireAccess('driver', { allowSuspendedLicence: true }),
    request: {
      params: z.object({ jobId: idSchema, recordId: idSchema }),
      body: describeJsonBody(massRecordInputSchema),
    },
    responses: mutationResponses,
  }),
  async (c) => {
    const { jobId, recordId } = c.req.valid('param');
    const result = await runMutation(c.var.scope, recordId, (mutation) =>
      recordMass(mutation, jobId, recordId, c.req.valid('json')),
    );
    return c.json(result, 200);
  },
);
