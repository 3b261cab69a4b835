import { z } from '@hono/zod-openapi';
import {
  LICENCE_STATUSES,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../domain/accounts.ts';
import { instantSchema, nameSchema } from '../../http/fieldSchemas.ts';
import { companySchema } from '../companies/schemas.ts';
import { userSchema } from '../users/schemas.ts';

const tokenSchema = z.string().max(200);
const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

export const credentialsSchema = z
  .object({ email: z.string().trim().max(MAX_EMAIL_LENGTH), password: passwordSchema })
  .openapi('Credentials');

export const refreshTokenBodySchema = z
  .object({ refreshToken: tokenSchema })
  .openapi('RefreshTokenBody');

export const authSessionSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    licenceStatus: z.enum(LICENCE_STATUSES),
    user: userSchema,
    company: companySchema,
  })
  .openapi('AuthSession');

export const passwordCheckSchema = z.object({ password: passwordSchema }).openapi('PasswordCheck');

export const passwordChangeSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .openapi('PasswordChange');

export const accountLinkSchema = z
  .object({ url: z.string(), expiresAt: instantSchema })
  .openapi('AccountLink');

export const inviteTokenBodySchema = z.object({ token: tokenSchema }).openapi('InviteTokenBody');

export const invitePreviewSchema = z
  .object({
    name: nameSchema,
    email: z.string(),
    companyName: nameSchema,
    isReset: z.boolean().describe('True when the user already has a password'),
  })
  .openapi('InvitePreview');

export const inviteAcceptanceSchema = z
  .object({ token: tokenSchema, password: newPasswordSchema })
  .openapi('InviteAcceptance');

export type Credentials = z.infer<typeof credentialsSchema>;
export type AuthSession = z.infer<typeof authSessionSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type AccountLink = z.infer<typeof accountLinkSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
export type InviteAcceptance = z.infer<typeof inviteAcceptanceSchema>;
