import { z } from '@hono/zod-openapi';
import {
  isValidEmail,
  NAVIGATION_APPS,
  normaliseEmail,
  USER_ROLES,
} from '../../domain/accounts.ts';
import { idSchema, instantSchema, nameSchema } from '../../http/fieldSchemas.ts';

const roleSchema = z.enum(USER_ROLES).openapi('UserRole');
const navigationAppSchema = z.enum(NAVIGATION_APPS).openapi('NavigationApp');

export const emailSchema = z
  .string()
  .overwrite(normaliseEmail)
  .refine(isValidEmail, 'Invalid email address');

export const userSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    email: z.string(),
    role: roleSchema,
    isAdmin: z.boolean(),
    navPref: navigationAppSchema,
    voiceOn: z.boolean(),
    joinedAt: instantSchema.nullable().describe('Null until the user accepts the invite'),
    archivedAt: instantSchema.nullable(),
  })
  .openapi('User');

export const userProfileSchema = z
  .object({ name: nameSchema, email: emailSchema, role: roleSchema, isAdmin: z.boolean() })
  .refine(({ role, isAdmin }) => role === 'allocator' || !isAdmin, {
    path: ['isAdmin'],
    error: 'isAdmin requires role allocator',
  })
  .openapi('UserProfile');

const userSettingsSchema = z
  .object({ navPref: navigationAppSchema.optional(), voiceOn: z.boolean().optional() })
  .refine((settings) => Object.keys(settings).length > 0, 'navPref or voiceOn is required')
  .openapi('UserSettings');

export const userWriteSchema = z
  .object({
    mutationId: idSchema,
    profile: userProfileSchema,
    baseProfile: userProfileSchema.optional(),
  })
  .describe('With baseProfile, only the fields that differ from it are saved')
  .openapi('UserWrite');

export const userArchivalSchema = z
  .object({ mutationId: idSchema, isArchived: z.boolean() })
  .openapi('UserArchival');

export const userSettingsWriteSchema = z
  .object({ mutationId: idSchema, settings: userSettingsSchema })
  .openapi('UserSettingsWrite');

export type User = z.infer<typeof userSchema>;
export type UserProfile = z.infer<typeof userProfileSchema>;
export type UserSettings = z.infer<typeof userSettingsSchema>;
