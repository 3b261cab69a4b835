import { createRoute, z } from '@hono/zod-openapi';
import { ApiError } from '../../../http/errors.ts';
import { idSchema } from '../../../http/fieldSchemas.ts';
import { describeResponses } from '../../../http/openApi.ts';
import { createRouter } from '../../../http/router.ts';
import { requireAccess } from '../../access/requireAccess.ts';
import { runMutation } from '../../sync/mutation.ts';
import { mutationResponses } from '../../sync/schemas.ts';
import { parseImportFile } from './importPreview.ts';
import { importPreviewSchema, importTypeSchema } from './schemas.ts';
import { importRows, markStoredRows } from './service.ts';

const params = z.object({ importType: importTypeSchema });
const body = {
  required: true,
  content: { 'text/csv': { schema: { type: 'string', format: 'binary' } } },
} as const;

export const importRoutes = createRouter();

importRoutes.openapi(
  createRoute({
    operationId: 'previewImport',
    summary: 'Read a CSV file without storing anything',
    method: 'post',
    path: '/imports/{importType}/preview',
    ...requireAccess('admin'),
    request: { params, body },
    responses: describeResponses(importPreviewSchema, 'What an import would do with each row'),
  }),
  async (c) => {
    const { importType } = c.req.valid('param');
    const preview = parseImportFile(new Uint8Array(await c.req.arrayBuffer()), importType);
    const rows = await markStoredRows(c.var.scope, importType, preview.rows);
    return c.json({ ...preview, rows }, 200);
  },
);

importRoutes.openapi(
  createRoute({
    operationId: 'importFile',
    summary: 'Add the new, valid rows of a CSV file',
    method: 'post',
    path: '/imports/{importType}',
    ...requireAccess('admin'),
    request: { params, body, query: z.object({ mutationId: idSchema }) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { importType } = c.req.valid('param');
    const { rows, fileProblem } = parseImportFile(
      new Uint8Array(await c.req.arrayBuffer()),
      importType,
    );
    if (fileProblem) {
      throw new ApiError(
        'invalid_request',
        `The file has a problem: ${JSON.stringify(fileProblem)}`,
      );
    }
    const result = await runMutation(c.var.scope, c.req.valid('query').mutationId, (mutation) =>
      importRows(mutation, importType, rows),
    );
    return c.json(result, 200);
  },
);
