import { Readable } from 'node:stream';
import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeResponses, errorResponse } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { mediaUploadSchema, storedMediaSchema } from './schemas.ts';
import { openMedia, storeMedia } from './service.ts';

export const mediaRoutes = createRouter();

mediaRoutes.openapi(
  createRoute({
    operationId: 'uploadMedia',
    summary: 'Upload a photo, signature or document',
    method: 'post',
    path: '/media',
    ...requireAccess('user', { allowSuspendedLicence: true }),
    request: {
      body: { required: true, content: { 'multipart/form-data': { schema: mediaUploadSchema } } },
    },
    responses: describeResponses(storedMediaSchema, 'The URL of the stored file'),
  }),
  async (c) => c.json(await storeMedia(c.var.scope, c.req.valid('form')), 200),
);

mediaRoutes.openapi(
  createRoute({
    operationId: 'downloadMedia',
    summary: 'Read a file of a record that the caller may see',
    method: 'get',
    path: '/media/{mediaId}',
    ...requireAccess('user'),
    request: { params: z.object({ mediaId: idSchema }) },
    responses: {
      200: {
        description: 'The file',
        content: { '*/*': { schema: { type: 'string', format: 'binary' } } },
      },
      default: errorResponse,
    },
  }),
  async (c) => {
    const { mime, stream } = await openMedia(c.var.scope, c.req.valid('param').mediaId);
    return c.body(Readable.toWeb(stream) as ReadableStream, 200, {
      'Content-Type': mime,
      'Cache-Control': 'no-store',
      'X-Content-Type-Options': 'nosniff',
    });
  },
);
