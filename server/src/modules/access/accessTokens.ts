import { createSecretKey, randomUUID } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Clock } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

export interface AccessTokens {
  sign: (sessionId: string) => Promise<string>;
  /** Returns the session id, or throws invalid_token. */
  verify: (accessToken: string) => Promise<string>;
}

export function createAccessTokens(secret: string, clock: Clock): AccessTokens {
  const key = createSecretKey(secret, 'utf8');
  return {
    sign: (sessionId) =>
      new SignJWT({ sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setJti(randomUUID())
        .setExpirationTime(new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS))
        .sign(key),

    async verify(accessToken) {
      try {
        const options = { algorithms: ['HS256'], currentDate: clock.now() };
        const { payload } = await jwtVerify<{ sessionId: string }>(accessToken, key, options);
        return payload.sessionId;
      } catch (error) {
        if (!(error instanceof errors.JOSEError)) throw error;
        throw new ApiError('invalid_token', `accessToken was refused: ${error.code}`);
      }
    },
  };
}
