import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { correctionInputSchema } from './schemas.ts';
import { recordCorrection } from './service.ts';

export const correctionRoutes = createRouter();

correctionRoutes.openapi(
  createRoute({
    operationId: 'recordCorrection',
    summary: 'Correct a captured quantity or docket number',
    method: 'put',
    path: '/jobs/{jobId}/corrections/{correctionId}',
    ...requireAccess('user', { allowSuspendedLicence: true }),
    request: {
      params: z.object({ jobId: idSchema, correctionId: idSchema }),
      body: describeJsonBody(correctionInputSchema),
    },
    responses: mutationResponses,
  }),
  async (c) => {
    const { jobId, correctionId } = c.req.valid('param');
    const result = await runMutation(c.var.scope, correctionId, (mutation) =>
      recordCorrection(mutation, jobId, c.req.valid('json')),
    );
    return c.json(result, 200);
  },
);
