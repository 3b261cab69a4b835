import { createRoute } from '@hono/zod-openapi';
import { describeJsonBody, errorResponse } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { changePassword, verifyCallerPassword } from './passwords.ts';
import { passwordChangeSchema, passwordCheckSchema } from './schemas.ts';

export const passwordRoutes = createRouter();

passwordRoutes.openapi(
  createRoute({
    operationId: 'verifyPassword',
    summary: "Check the caller's password",
    method: 'post',
    path: '/auth/password/verify',
    ...requireAccess('user'),
    request: { body: describeJsonBody(passwordCheckSchema) },
    responses: { 204: { description: 'The password is correct' }, default: errorResponse },
  }),
  async (c) => {
    await verifyCallerPassword(c.var.scope, c.req.valid('json').password);
    return c.body(null, 204);
  },
);

passwordRoutes.openapi(
  createRoute({
    operationId: 'changePassword',
    summary: "Change the caller's password and end their other sessions",
    method: 'post',
    path: '/auth/password/change',
    ...requireAccess('user'),
    request: { body: describeJsonBody(passwordChangeSchema) },
    responses: { 204: { description: 'The password has changed' }, default: errorResponse },
  }),
  async (c) => {
    await changePassword(c.var.scope, c.req.valid('json'));
    return c.body(null, 204);
  },
);
