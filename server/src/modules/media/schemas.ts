import { z } from '@hono/zod-openapi';
import { idSchema, mediaUrlSchema } from '../../http/fieldSchemas.ts';

export const mediaUploadSchema = z
  .object({
    id: idSchema,
    purpose: z.enum(['photo', 'document']).default('photo').describe('Decides the size limit'),
    file: z.instanceof(File).openapi({ type: 'string', format: 'binary' }),
  })
  .openapi('MediaUpload');

export const storedMediaSchema = z.object({ url: mediaUrlSchema }).openapi('StoredMedia');

export type MediaUpload = z.infer<typeof mediaUploadSchema>;
export type StoredMedia = z.infer<typeof storedMediaSchema>;
