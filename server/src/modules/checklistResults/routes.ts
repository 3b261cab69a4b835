import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody, describeResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { checklistResultInputSchema, checklistResultSchema } from './schemas.ts';
import { submitChecklistResult } from './service.ts';

export const checklistResultRoutes = createRouter();

checklistResultRoutes.openapi(
  createRoute({
    operationId: 'submitChecklistResult',
    summary: 'Store a checklist that is not part of a shift start or a job step',
    method: 'post',
    path: '/checklist-results',
    ...requireAccess('driver', { allowSuspendedLicence: true }),
    request: { body: describeJsonBody(checklistResultInputSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const input = c.req.valid('json');
    const result = await runMutation(c.var.scope, input.id, (mutation) =>
      submitChecklistResult(mutation, input),
    );
    return c.json(result, 200);
  },
);

checklistResultRoutes.openapi(
  createRoute({
    operationId: 'getChecklistResult',
    summary: 'Read a checklist result with its answers',
    method: 'get',
    path: '/checklist-results/{resultId}',
    ...requireAccess('user'),
    request: { params: z.object({ resultId: idSchema }) },
    responses: describeResponses(checklistResultSchema, 'The result'),
  }),
  async (c) =>
    c.json(
      await loadVisibleRecord(c.var.scope, 'checklistResults', c.req.valid('param').resultId),
      200,
    ),
);
