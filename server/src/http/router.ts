import { OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.ts';
import type { Caller } from '../modules/access/caller.ts';
import { ApiError } from './errors.ts';

/** What a service needs to act for a signed-in user. */
export interface RequestScope extends Dependencies {
  caller: Caller;
}

export interface AppEnv {
  Variables: {
    dependencies: Dependencies;
    /** Set by requireAccess. */
    scope: RequestScope;
  };
}

export type Router = OpenAPIHono<AppEnv>;

const MAX_REPORTED_ISSUES = 10;

export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (result.success) return;
      const messages = result.error.issues
        .slice(0, MAX_REPORTED_ISSUES)
        .map((issue) => `${issue.path.join('.') || result.target}: ${issue.message}`);
      throw new ApiError('invalid_request', messages.join('; '));
    },
  });
}
