import { createRoute } from '@hono/zod-openapi';
import { describeJsonBody, describeResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { acceptInvite, previewInvite } from './accountLinks.ts';
import { getClientAddress } from './clientAddress.ts';
import { limitAddressFailures } from './rateLimits.ts';
import {
  authSessionSchema,
  inviteAcceptanceSchema,
  invitePreviewSchema,
  inviteTokenBodySchema,
} from './schemas.ts';

export const inviteRoutes = createRouter();

inviteRoutes.openapi(
  createRoute({
    operationId: 'previewInvite',
    summary: 'Check an invite or password-reset link without using it',
    // POST keeps the token out of the URLs that proxies log.
    method: 'post',
    path: '/auth/invite/preview',
    request: { body: describeJsonBody(inviteTokenBodySchema) },
    responses: describeResponses(invitePreviewSchema, "The link's user and company"),
  }),
  async (c) => {
    const { dependencies } = c.var;
    const preview = await limitAddressFailures(dependencies, getClientAddress(c), () =>
      previewInvite(dependencies, c.req.valid('json').token),
    );
    return c.json(preview, 200);
  },
);

inviteRoutes.openapi(
  createRoute({
    operationId: 'acceptInvite',
    summary: 'Set a password with an invite or password-reset link, and sign in',
    method: 'post',
    path: '/auth/invite/accept',
    request: { body: describeJsonBody(inviteAcceptanceSchema) },
    responses: describeResponses(authSessionSchema, 'The new session'),
  }),
  async (c) => {
    const { dependencies } = c.var;
    const session = await limitAddressFailures(dependencies, getClientAddress(c), () =>
      acceptInvite(dependencies, c.req.valid('json')),
    );
    return c.json(session, 200);
  },
);
