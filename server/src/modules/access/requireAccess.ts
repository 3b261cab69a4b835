import type { MiddlewareHandler } from 'hono';
import { ApiError } from '../../http/errors.ts';
import type { AppEnv } from '../../http/router.ts';
import { loadCaller, type Caller } from './caller.ts';

type AccessLevel = 'user' | 'driver' | 'allocator' | 'admin';

interface AccessOptions {
  /** For a driver's queued writes, which are stored even while the licence is suspended. */
  allowSuspendedLicence?: boolean;
}

interface RouteAccess {
  middleware: MiddlewareHandler<AppEnv>;
  security: Record<string, string[]>[];
}

function hasAccessLevel(caller: Caller, level: AccessLevel): boolean {
  if (level === 'admin') return caller.role === 'allocator' && caller.isAdmin;
  return level === 'user' || caller.role === level;
}

export function assertLicenceActive(caller: Caller): void {
  if (caller.licenceStatus !== 'active') {
    throw new ApiError('licence_suspended', 'The company licence is suspended or expired');
  }
}

/** Spread into a route definition: authenticates, authorises and sets `c.var.scope`. */
export function requireAccess(level: AccessLevel, options: AccessOptions = {}): RouteAccess {
  return {
    security: [{ accessToken: [] }],
    middleware: async (c, next) => {
      const dependencies = c.get('dependencies');
      const accessToken = c.req.header('Authorization')?.replace(/^Bearer /i, '');
      if (!accessToken) throw new ApiError('invalid_token', 'The Authorization header is missing');

      const caller = await loadCaller(
        dependencies,
        await dependencies.accessTokens.verify(accessToken),
      );
      if (!options.allowSuspendedLicence) assertLicenceActive(caller);
      if (!hasAccessLevel(caller, level)) {
        throw new ApiError('forbidden', `This route requires access level ${level}`);
      }
      c.set('scope', { ...dependencies, caller });
      await next();
    },
  };
}
