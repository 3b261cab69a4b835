import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import type { AppEnv } from '../../http/router.ts';

/**
 * Each proxy appends its peer's address to X-Forwarded-For. Only the last TRUSTED_PROXY_COUNT
 * entries come from our proxies; the client controls the rest.
 */
export function getClientAddress(c: Context<AppEnv>): string {
  const peerAddress = getConnInfo(c).remote.address ?? '';
  const forwardedAddresses = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const { TRUSTED_PROXY_COUNT } = c.var.dependencies.config;
  return [...forwardedAddresses, peerAddress].at(-1 - TRUSTED_PROXY_COUNT)?.trim() ?? peerAddress;
}
