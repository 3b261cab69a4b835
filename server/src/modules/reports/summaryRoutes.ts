import { createRoute } from '@hono/zod-openapi';
import { describeResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { summariseChecklists } from './checklists.ts';
import { createReportContext } from './context.ts';
import { summariseLoads } from './loadSummary.ts';
import { summariseMassRecords } from './mass.ts';
import {
  checklistSummarySchema,
  dateRangeSchema,
  loadFilterSchema,
  loadSummarySchema,
  massSummarySchema,
  waitFilterSchema,
  waitSummarySchema,
} from './schemas.ts';
import { summariseWaits } from './waits.ts';

export const summaryRoutes = createRouter();

summaryRoutes.openapi(
  createRoute({
    operationId: 'getLoadSummary',
    summary: 'Total the delivered loads by day, customer and project',
    method: 'get',
    path: '/reports/loads',
    ...requireAccess('allocator'),
    request: { query: loadFilterSchema },
    responses: describeResponses(loadSummarySchema, 'The totals'),
  }),
  async (c) => {
    const filter = c.req.valid('query');
    const context = await createReportContext(c.var.scope, filter);
    return c.json(await summariseLoads(context, filter), 200);
  },
);

summaryRoutes.openapi(
  createRoute({
    operationId: 'getWaitSummary',
    summary: 'Total the waiting time by day and location',
    method: 'get',
    path: '/reports/waits',
    ...requireAccess('allocator'),
    request: { query: waitFilterSchema },
    responses: describeResponses(waitSummarySchema, 'The totals'),
  }),
  async (c) => {
    const filter = c.req.valid('query');
    const context = await createReportContext(c.var.scope, filter);
    return c.json(await summariseWaits(context, filter), 200);
  },
);

summaryRoutes.openapi(
  createRoute({
    operationId: 'getMassSummary',
    summary: 'Count the mass records',
    method: 'get',
    path: '/reports/mass',
    ...requireAccess('allocator'),
    request: { query: dateRangeSchema },
    responses: describeResponses(massSummarySchema, 'The counts'),
  }),
  async (c) => {
    const context = await createReportContext(c.var.scope, c.req.valid('query'));
    return c.json(await summariseMassRecords(context), 200);
  },
);

summaryRoutes.openapi(
  createRoute({
    operationId: 'getChecklistSummary',
    summary: 'Count the checklist results',
    method: 'get',
    path: '/reports/checklists',
    ...requireAccess('allocator'),
    request: { query: dateRangeSchema },
    responses: describeResponses(checklistSummarySchema, 'The counts'),
  }),
  async (c) => {
    const context = await createReportContext(c.var.scope, c.req.valid('query'));
    return c.json(await summariseChecklists(context), 200);
  },
);
