import { createRoute } from '@hono/zod-openapi';
import { describeJsonBody, describeResponses, errorResponse } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { getClientAddress } from './clientAddress.ts';
import { inviteRoutes } from './inviteRoutes.ts';
import { passwordRoutes } from './passwordRoutes.ts';
import {
  countFailure,
  limitAddressFailures,
  openAttemptCounter,
  setRetryAfterHeader,
} from './rateLimits.ts';
import { authSessionSchema, credentialsSchema, refreshTokenBodySchema } from './schemas.ts';
import { deleteSession, refreshSession } from './sessions.ts';
import { signIn } from './signIn.ts';

export const authRoutes = createRouter();

authRoutes.use('/auth/*', setRetryAfterHeader);
authRoutes.route('/', inviteRoutes);
authRoutes.route('/', passwordRoutes);

authRoutes.openapi(
  createRoute({
    operationId: 'signIn',
    summary: 'Sign in with email and password',
    method: 'post',
    path: '/auth/login',
    request: { body: describeJsonBody(credentialsSchema) },
    responses: describeResponses(authSessionSchema, 'The new session'),
  }),
  async (c) => {
    const { dependencies } = c.var;
    const clientAddress = getClientAddress(c);
    const session = await limitAddressFailures(dependencies, clientAddress, () =>
      signIn(dependencies, c.req.valid('json'), clientAddress),
    );
    return c.json(session, 200);
  },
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
  async (c) => {
    const { dependencies } = c.var;
    // Not checked in advance: failures from an address must never interrupt a valid session there.
    const counter = openAttemptCounter(
      dependencies,
      'refreshFailureByAddress',
      getClientAddress(c),
    );
    const session = await countFailure(counter, () =>
      refreshSession(dependencies, c.req.valid('json').refreshToken),
    );
    return c.json(session, 200);
  },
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
