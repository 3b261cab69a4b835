import { createRoute, z } from '@hono/zod-openapi';
import { describeResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { createChecklistRowLoader } from './checklists.ts';
import { createReportContext } from './context.ts';
import { createLoadRowLoader } from './loads.ts';
import { createMassRowLoader } from './mass.ts';
import { createPageSchema, cursorSchema, readPage } from './paging.ts';
import {
  checklistRowSchema,
  loadFilterSchema,
  loadRowSchema,
  massRowSchema,
  registerFilterSchema,
  shiftHistoryRowSchema,
  waitFilterSchema,
  waitRowSchema,
} from './schemas.ts';
import { loadShiftHistory } from './shiftHistory.ts';
import { createWaitRowLoader } from './waits.ts';

export const rowRoutes = createRouter();

rowRoutes.openapi(
  createRoute({
    operationId: 'listLoadRows',
    summary: 'List the delivered loads',
    method: 'get',
    path: '/reports/loads/rows',
    ...requireAccess('allocator'),
    request: { query: loadFilterSchema.safeExtend({ cursor: cursorSchema }) },
    responses: describeResponses(createPageSchema(loadRowSchema), 'One page, newest first'),
  }),
  async (c) => {
    const { cursor, ...filter } = c.req.valid('query');
    const context = await createReportContext(c.var.scope, filter);
    return c.json(await readPage(createLoadRowLoader(context, filter), cursor), 200);
  },
);

rowRoutes.openapi(
  createRoute({
    operationId: 'listWaitRows',
    summary: 'List the ended waits',
    method: 'get',
    path: '/reports/waits/rows',
    ...requireAccess('allocator'),
    request: { query: waitFilterSchema.safeExtend({ cursor: cursorSchema }) },
    responses: describeResponses(createPageSchema(waitRowSchema), 'One page, newest first'),
  }),
  async (c) => {
    const { cursor, ...filter } = c.req.valid('query');
    const context = await createReportContext(c.var.scope, filter);
    return c.json(await readPage(createWaitRowLoader(context, filter), cursor), 200);
  },
);

rowRoutes.openapi(
  createRoute({
    operationId: 'listMassRows',
    summary: 'List the mass register',
    method: 'get',
    path: '/reports/mass/rows',
    ...requireAccess('allocator'),
    request: { query: registerFilterSchema.safeExtend({ cursor: cursorSchema }) },
    responses: describeResponses(createPageSchema(massRowSchema), 'One page, newest first'),
  }),
  async (c) => {
    const { cursor, ...filter } = c.req.valid('query');
    const context = await createReportContext(c.var.scope, filter);
    return c.json(await readPage(createMassRowLoader(context, filter), cursor), 200);
  },
);

rowRoutes.openapi(
  createRoute({
    operationId: 'listChecklistRows',
    summary: 'List the checklist register',
    method: 'get',
    path: '/reports/checklists/rows',
    ...requireAccess('allocator'),
    request: { query: registerFilterSchema.safeExtend({ cursor: cursorSchema }) },
    responses: describeResponses(createPageSchema(checklistRowSchema), 'One page, newest first'),
  }),
  async (c) => {
    const { cursor, ...filter } = c.req.valid('query');
    const context = await createReportContext(c.var.scope, filter);
    return c.json(await readPage(createChecklistRowLoader(context, filter), cursor), 200);
  },
);

rowRoutes.openapi(
  createRoute({
    operationId: 'listShiftHistory',
    summary: "List the calling driver's shifts with their loads",
    method: 'get',
    path: '/shift-history',
    ...requireAccess('driver'),
    request: { query: z.object({ cursor: cursorSchema }) },
    responses: describeResponses(createPageSchema(shiftHistoryRowSchema), 'One page, newest first'),
  }),
  async (c) => {
    const { cursor } = c.req.valid('query');
    return c.json(await readPage((page) => loadShiftHistory(c.var.scope, page), cursor), 200);
  },
);
