import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import {
  cancellationSchema,
  reassignmentSchema,
  runOrderSchema,
  withdrawalSchema,
} from './schemas.ts';
import { cancelJob, reassignJobs, reorderRun, withdrawJob } from './service.ts';

const params = z.object({ jobId: idSchema });

export const runRoutes = createRouter();

runRoutes.openapi(
  createRoute({
    operationId: 'reorderRun',
    summary: "Set the order of one day's unfinished jobs on a run",
    method: 'put',
    path: '/runs/order',
    ...requireAccess('allocator'),
    request: { body: describeJsonBody(runOrderSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { mutationId, ...order } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      reorderRun(mutation, order),
    );
    return c.json(result, 200);
  },
);

runRoutes.openapi(
  createRoute({
    operationId: 'reassignJobs',
    summary: 'Move unfinished jobs to another run, keeping their status and captures',
    method: 'put',
    path: '/runs/assignment',
    ...requireAccess('allocator'),
    request: { body: describeJsonBody(reassignmentSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { mutationId, jobIds, driverId } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      reassignJobs(mutation, jobIds, driverId),
    );
    return c.json(result, 200);
  },
);

runRoutes.openapi(
  createRoute({
    operationId: 'cancelJob',
    summary: 'Cancel a planned job',
    method: 'put',
    path: '/jobs/{jobId}/cancellation',
    ...requireAccess('allocator'),
    request: { params, body: describeJsonBody(cancellationSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { jobId } = c.req.valid('param');
    const { mutationId } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      cancelJob(mutation, jobId),
    );
    return c.json(result, 200);
  },
);

runRoutes.openapi(
  createRoute({
    operationId: 'withdrawJob',
    summary: 'Take a started job off its run, keeping its status and captures',
    method: 'put',
    path: '/jobs/{jobId}/withdrawal',
    ...requireAccess('allocator'),
    request: { params, body: describeJsonBody(withdrawalSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { jobId } = c.req.valid('param');
    const { mutationId, reason } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      withdrawJob(mutation, jobId, reason),
    );
    return c.json(result, 200);
  },
);
