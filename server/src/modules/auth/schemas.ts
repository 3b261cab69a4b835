import { z } from '@hono/zod-openapi';
import { LICENCE_STATUSES } from '../../domain/accounts.ts';
import { companySchema } from '../companies/schemas.ts';
import { userSchema } from '../users/schemas.ts';

export const credentialsSchema = z
  .object({ email: z.string().max(320), password: z.string().max(200) })
  .openapi('Credentials');

export const refreshTokenBodySchema = z
  .object({ refreshToken: z.string().max(200) })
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

export type Credentials = z.infer<typeof credentialsSchema>;
export type AuthSession = z.infer<typeof authSessionSchema>;
