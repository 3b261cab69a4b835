import { createRoute } from '@hono/zod-openapi';
import { describeJsonBody, describeResponses, errorResponse } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { authSessionSchema, credentialsSchema, refreshTokenBodySchema } from './schemas.ts';
import { deleteSession, refreshSession } from './sessions.ts';
import { signIn } from './signIn.ts';

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    operationId: 'signIn',
    summary: 'Sign in with email and password',
    method: 'post',
    path: '/auth/login',
    request: { body: describeJsonBody(credentialsSchema) },
    responses: describeResponses(authSessionSchema, 'The new session'),
  }),
  async (c) => c.json(await signIn(c.var.dependencies, c.req.valid('json')), 200),
);

authRoutes.openapi(
  createRoute({
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for a new access token',
    method: 'post',
    path: '/auth/refresh',
    request: { body: describeJsonBody(refreshTokenBodySchema) },
    responses: describeResponses(authSessionSchema, 'The refreshed session'),
  }),
  async (c) =>
    c.json(await refreshSession(c.var.dependencies, c.req.valid('json').refreshToken), 200),
);

authRoutes.openapi(
  createRoute({
    operationId: 'signOut',
    summary: 'End the session of a refresh token',
    method: 'post',
    path: '/auth/logout',
    request: { body: describeJsonBody(refreshTokenBodySchema) },
    responses: { 204: { description: 'The session has ended' }, default: errorResponse },
  }),
  async (c) => {
    await deleteSession(c.var.dependencies, c.req.valid('json').refreshToken);
    return c.body(null, 204);
  },
);
