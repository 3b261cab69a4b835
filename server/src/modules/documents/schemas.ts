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

export const documentInputSchema = documentSchema
  .pick({ ownerType: true, ownerId: true, title: true, fileUrl: true, personal: true })
  .refine(({ personal, ownerType }) => !personal || ownerType === 'driver', {
    path: ['personal'],
    message: 'requires ownerType driver',
  })
  .openapi('DocumentInput');

export const documentRemovalSchema = z.object({ mutationId: idSchema }).openapi('DocumentRemoval');

export type DocumentInput = z.infer<typeof documentInputSchema>;
export type Document = z.infer<typeof documentSchema>;
