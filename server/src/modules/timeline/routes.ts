import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { jobTimelineSchema } from './schemas.ts';
import { loadJobTimeline } from './service.ts';

export const timelineRoutes = createRouter();

timelineRoutes.openapi(
  createRoute({
    operationId: 'getJobTimeline',
    summary: "Read a job's edits and checklist results",
    method: 'get',
    path: '/jobs/{jobId}/timeline',
    ...requireAccess('allocator'),
    request: { params: z.object({ jobId: idSchema }) },
    responses: describeResponses(jobTimelineSchema, 'The history that the job record lacks'),
  }),
  async (c) => c.json(await loadJobTimeline(c.var.scope, c.req.valid('param').jobId), 200),
);
