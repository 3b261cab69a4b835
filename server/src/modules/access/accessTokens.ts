import { createSecretKey, randomUUID } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../dependencies.ts';
import { MS_PER_MINUTE } from '../../domain/time.ts';
import { ApiError } from '../../http/errors.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MS_PER_MINUTE;
const MAX_CACHED_TOKENS = 10_000;

interface Claims {
  sessionId: string;
  /** Expiry, in seconds since the epoch. */
  exp: number;
}

export interface AccessTokens {
  sign: (sessionId: string) => Promise<string>;
  /** Returns the session id, or throws invalid_token. */
  verify: (accessToken: string) => Promise<string>;
}

export function createAccessTokens(secret: string, clock: Clock): AccessTokens {
  const key = createSecretKey(secret, 'utf8');
  // Caches only the signature check. The session and its user are still read on every request.
  const claimsByToken = new LRUCache<string, Claims>({ max: MAX_CACHED_TOKENS });
  return {
    sign: (sessionId) =>
      new SignJWT({ sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setJti(randomUUID())
        .setExpirationTime(new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS))
        .sign(key),

    async verify(accessToken) {
      const claims = claimsByToken.get(accessToken);
      if (claims && claims.exp * 1000 > clock.now().getTime()) return claims.sessionId;
      try {
        const options = { algorithms: ['HS256'], currentDate: clock.now() };
        const { payload } = await jwtVerify<Claims>(accessToken, key, options);
        claimsByToken.set(accessToken, payload);
        return payload.sessionId;
      } catch (error) {
        if (!(error instanceof errors.JOSEError)) throw error;
        throw new ApiError('invalid_token', `accessToken was refused: ${error.code}`);
      }
    },
  };
}
