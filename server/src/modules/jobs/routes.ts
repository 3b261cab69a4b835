import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJson, describeJsonBody, describeResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { loadReadableJob } from './readAccess.ts';
import {
  jobBatchSchema,
  jobConflictSchema,
  jobEditSchema,
  jobReceiptSchema,
  jobSchema,
} from './schemas.ts';
import { createJobs, markJobSeen, saveJob } from './service.ts';

const params = z.object({ jobId: idSchema });

export const jobRoutes = createRouter();

jobRoutes.openapi(
  createRoute({
    operationId: 'getJob',
    summary: 'Read a job with its captures',
    method: 'get',
    path: '/jobs/{jobId}',
    ...requireAccess('user'),
    request: { params },
    responses: describeResponses(jobSchema, 'The job'),
  }),
  async (c) => c.json(await loadReadableJob(c.var.scope, c.req.valid('param').jobId), 200),
);

jobRoutes.openapi(
  createRoute({
    operationId: 'saveJob',
    summary: 'Create a job or edit its plan',
    method: 'put',
    path: '/jobs/{jobId}',
    ...requireAccess('allocator'),
    request: { params, body: describeJsonBody(jobEditSchema) },
    responses: {
      ...mutationResponses,
      409: describeJson(jobConflictSchema, 'baseVersion is stale'),
    },
  }),
  async (c) => {
    const { jobId } = c.req.valid('param');
    const edit = c.req.valid('json');
    const result = await runMutation(c.var.scope, edit.mutationId, (mutation) =>
      saveJob(mutation, jobId, edit),
    );
    return c.json(result, 200);
  },
);

jobRoutes.openapi(
  createRoute({
    operationId: 'createJobs',
    summary: 'Create one or more jobs with the same plan, all or none',
    method: 'put',
    path: '/job-batches/{batchId}',
    ...requireAccess('allocator'),
    request: { params: z.object({ batchId: idSchema }), body: describeJsonBody(jobBatchSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const result = await runMutation(c.var.scope, c.req.valid('param').batchId, (mutation) =>
      createJobs(mutation, c.req.valid('json')),
    );
    return c.json(result, 200);
  },
);

jobRoutes.openapi(
  createRoute({
    operationId: 'markJobSeen',
    summary: 'Record that the driver has opened a version of the job',
    method: 'put',
    path: '/jobs/{jobId}/receipt',
    ...requireAccess('driver', { allowSuspendedLicence: true }),
    request: { params, body: describeJsonBody(jobReceiptSchema) },
    responses: mutationResponses,
  }),
  async (c) => {
    const { jobId } = c.req.valid('param');
    const { mutationId, version } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      markJobSeen(mutation, jobId, version),
    );
    return c.json(result, 200);
  },
);
