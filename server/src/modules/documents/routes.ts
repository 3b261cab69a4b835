import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { documentInputSchema, documentRemovalSchema } from './schemas.ts';
import { addDocument, removeDocument } from './service.ts';

const params = z.object({ documentId: idSchema });

export const documentRoutes = createRouter();

documentRoutes.openapi(
  createRoute({
    operationId: 'addDocument',
    summary: 'Attach an uploaded file to a job, project, location, driver or vehicle',
    method: 'put',
    path: '/documents/{documentId}',
    ...requireAccess('allocator'),
    request: { params, body: describeJsonBody(documentInputSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { documentId } = c.req.valid('param');
    const result = await runMutation(c.var.scope, documentId, (mutation) =>
      addDocument(mutation, documentId, c.req.valid('json')),
    );
    return c.json(result, 200);
  },
);

documentRoutes.openapi(
  createRoute({
    operationId: 'removeDocument',
    summary: 'Archive a document',
    method: 'put',
    path: '/documents/{documentId}/removal',
    ...requireAccess('allocator'),
    request: { params, body: describeJsonBody(documentRemovalSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const result = await runMutation(c.var.scope, c.req.valid('json').mutationId, (mutation) =>
      removeDocument(mutation, c.req.valid('param').documentId),
    );
    return c.json(result, 200);
  },
);
