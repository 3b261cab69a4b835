import { createRoute } from '@hono/zod-openapi';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { exportChecklists } from './checklists.ts';
import { createReportContext } from './context.ts';
import { CSV_HEADERS } from './csv.ts';
import { exportLoads } from './loads.ts';
import { exportMassRecords } from './mass.ts';
import {
  csvResponses,
  loadFilterSchema,
  registerFilterSchema,
  waitFilterSchema,
} from './schemas.ts';
import { exportWaits } from './waits.ts';

export const exportRoutes = createRouter();

exportRoutes.openapi(
  createRoute({
    operationId: 'exportLoads',
    summary: 'Export the delivered loads as CSV',
    method: 'get',
    path: '/reports/loads/export',
    ...requireAccess('allocator'),
    request: { query: loadFilterSchema },
    responses: csvResponses,
  }),
  async (c) => {
    const filter = c.req.valid('query');
    const context = await createReportContext(c.var.scope, filter);
    return c.body(exportLoads(context, filter), 200, CSV_HEADERS);
  },
);

exportRoutes.openapi(
  createRoute({
    operationId: 'exportWaits',
    summary: 'Export the ended waits as CSV',
    method: 'get',
    path: '/reports/waits/export',
    ...requireAccess('allocator'),
    request: { query: waitFilterSchema },
    responses: csvResponses,
  }),
  async (c) => {
    const filter = c.req.valid('query');
    const context = await createReportContext(c.var.scope, filter);
    return c.body(exportWaits(context, filter), 200, CSV_HEADERS);
  },
);

exportRoutes.openapi(
  createRoute({
    operationId: 'exportMassRecords',
    summary: 'Export the mass register as CSV',
    method: 'get',
    path: '/reports/mass/export',
    ...requireAccess('allocator'),
    request: { query: registerFilterSchema },
    responses: csvResponses,
  }),
  async (c) => {
    const filter = c.req.valid('query');
    const context = await createReportContext(c.var.scope, filter);
    return c.body(exportMassRecords(context, filter), 200, CSV_HEADERS);
  },
);

exportRoutes.openapi(
  createRoute({
    operationId: 'exportChecklists',
    summary: 'Export the checklist register as CSV',
    method: 'get',
    path: '/reports/checklists/export',
    ...requireAccess('allocator'),
    request: { query: registerFilterSchema },
    responses: csvResponses,
  }),
  async (c) => {
    const filter = c.req.valid('query');
    const context = await createReportContext(c.var.scope, filter);
    return c.body(exportChecklists(context, filter), 200, CSV_HEADERS);
  },
);
