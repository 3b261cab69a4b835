import { z } from '@hono/zod-openapi';
import { DOCUMENT_OWNER_TYPES } from '../../domain/documents.ts';
import { idSchema, instantSchema, mediaUrlSchema, nameSchema } from '../../http/fieldSchemas.ts';

export const documentSchema = z
  .object({
    id: idSchema,
    ownerType: z.enum(DOCUMENT_OWNER_TYPES).openapi('DocumentOwnerType'),
    ownerId: idSchema,
    title: nameSchema,
    fileUrl: mediaUrlSchema,
    mime: z.string(),
    personal: z.boolean(),
    createdAt: instantSchema,
    archivedAt: instantSchema.nullable(),
  })
  .openapi('Document');

export type Document = z.infer<typeof documentSchema>;
