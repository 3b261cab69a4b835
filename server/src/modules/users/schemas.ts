import { z } from '@hono/zod-openapi';
import { NAVIGATION_APPS, USER_ROLES } from '../../domain/accounts.ts';
import { idSchema, instantSchema, nameSchema } from '../../http/fieldSchemas.ts';

export const userSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    email: z.string(),
    role: z.enum(USER_ROLES).openapi('UserRole'),
    isAdmin: z.boolean(),
    navPref: z.enum(NAVIGATION_APPS).openapi('NavigationApp'),
    voiceOn: z.boolean(),
    joinedAt: instantSchema.nullable().describe('Null until the user accepts the invite'),
    archivedAt: instantSchema.nullable(),
  })
  .openapi('User');

export type User = z.infer<typeof userSchema>;
