import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody, describeResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { issueAccountLink } from '../auth/accountLinks.ts';
import { accountLinkSchema } from '../auth/schemas.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { userArchivalSchema, userSettingsWriteSchema, userWriteSchema } from './schemas.ts';
import { saveUser, setUserArchived, updateSettings } from './service.ts';

const params = z.object({ userId: idSchema });

export const userRoutes = createRouter();

userRoutes.openapi(
  createRoute({
    operationId: 'saveUser',
    summary: 'Create a user, or change their name, email, role or admin flag',
    method: 'put',
    path: '/users/{userId}',
    ...requireAccess('admin'),
    request: { params, body: describeJsonBody(userWriteSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { mutationId, profile, baseProfile } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      saveUser(mutation, c.req.valid('param').userId, profile, baseProfile),
    );
    return c.json(result, 200);
  },
);

userRoutes.openapi(
  createRoute({
    operationId: 'setUserArchived',
    summary: 'Archive or restore a user',
    method: 'put',
    path: '/users/{userId}/archival',
    ...requireAccess('admin'),
    request: { params, body: describeJsonBody(userArchivalSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { mutationId, isArchived } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      setUserArchived(mutation, c.req.valid('param').userId, isArchived),
    );
    return c.json(result, 200);
  },
);

userRoutes.openapi(
  createRoute({
    operationId: 'issueAccountLink',
    summary: "Issue an invite or password-reset link, replacing the user's earlier links",
    method: 'post',
    path: '/users/{userId}/links',
    ...requireAccess('admin'),
    request: { params },
    responses: describeResponses(accountLinkSchema, 'The new link'),
  }),
  async (c) => {
    const { db, caller, clock } = c.var.scope;
    const { userId } = c.req.valid('param');
    const linkRequest = { companyId: caller.companyId, userId, issuerId: caller.userId };
    return c.json(await issueAccountLink(db, linkRequest, clock.now()), 200);
  },
);

userRoutes.openapi(
  createRoute({
    operationId: 'updateUserSettings',
    summary: "Change the caller's navigation app or voice setting",
    method: 'put',
    path: '/account/settings',
    ...requireAccess('user', { allowSuspendedLicence: true }),
    request: { body: describeJsonBody(userSettingsWriteSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { mutationId, settings } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      updateSettings(mutation, settings),
    );
    return c.json(result, 200);
  },
);
