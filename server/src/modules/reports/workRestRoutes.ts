import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { listCalendarWeeks } from './calendar.ts';
import { createReportContext } from './context.ts';
import { CSV_HEADERS } from './csv.ts';
import { csvResponses, dateRangeSchema } from './schemas.ts';
import { exportWorkRest, summariseWorkRest } from './workRest.ts';
import { driverWorkSchema, workRestFilterSchema, workWeekSchema } from './workRestSchemas.ts';
import { loadWorkWeeks } from './workWeeks.ts';

export const workRestRoutes = createRouter();

workRestRoutes.openapi(
  createRoute({
    operationId: 'getWorkRestSummary',
    summary: 'Total the work, rest and breaches of each driver',
    method: 'get',
    path: '/reports/work-rest',
    ...requireAccess('allocator'),
    request: { query: dateRangeSchema },
    responses: describeResponses(z.array(driverWorkSchema), 'The drivers with a shift, by name'),
  }),
  async (c) => {
    const range = c.req.valid('query');
    const context = await createReportContext(c.var.scope, range);
    return c.json(await summariseWorkRest(context, range), 200);
  },
);

workRestRoutes.openapi(
  createRoute({
    operationId: 'listWorkWeeks',
    summary: "List one driver's work and rest by week and day",
    method: 'get',
    path: '/reports/work-rest/weeks',
    ...requireAccess('allocator'),
    request: { query: dateRangeSchema.safeExtend({ driverId: idSchema }) },
    responses: describeResponses(z.array(workWeekSchema), 'The weeks with a shift, oldest first'),
  }),
  async (c) => {
    const { driverId, ...range } = c.req.valid('query');
    const context = await createReportContext(c.var.scope, range);
    const calendarWeeks = listCalendarWeeks(range, context.caller.timeZone);
    return c.json(await loadWorkWeeks(context, driverId, calendarWeeks), 200);
  },
);

workRestRoutes.openapi(
  createRoute({
    operationId: 'exportWorkRest',
    summary: 'Export work and rest as CSV',
    method: 'get',
    path: '/reports/work-rest/export',
    ...requireAccess('allocator'),
    request: { query: workRestFilterSchema },
    responses: csvResponses,
  }),
  async (c) => {
    const filter = c.req.valid('query');
    const context = await createReportContext(c.var.scope, filter);
    return c.body(exportWorkRest(context, filter), 200, CSV_HEADERS);
  },
);
