import { createHash, randomBytes } from 'node:crypto';
import { LINK_TOKEN_BYTES } from '../../domain/accountLinks.ts';

export function generateOpaqueToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateLinkToken(): string {
  return randomBytes(LINK_TOKEN_BYTES).toString('hex');
}

/** Tokens have at least 160 bits of entropy, so an unsalted hash is enough. */
export function hashOpaqueToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
