import { createRoute } from '@hono/zod-openapi';
import { describeResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { jobSearchPageSchema, jobSearchRequestSchema, jobSuggestionsSchema } from './schemas.ts';
import { listJobSuggestions, searchJobs } from './service.ts';

export const jobSearchRoutes = createRouter();

jobSearchRoutes.openapi(
  createRoute({
    operationId: 'searchJobs',
    summary: 'Search jobs, latest first, one page at a time',
    method: 'get',
    path: '/jobs',
    ...requireAccess('allocator'),
    request: { query: jobSearchRequestSchema },
    responses: describeResponses(jobSearchPageSchema, 'A page of matching jobs'),
  }),
  async (c) => c.json(await searchJobs(c.var.scope, c.req.valid('query')), 200),
);

jobSearchRoutes.openapi(
  createRoute({
    operationId: 'listJobSuggestions',
    summary: 'List the customers and products of recent jobs',
    method: 'get',
    path: '/job-suggestions',
    ...requireAccess('user'),
    responses: describeResponses(jobSuggestionsSchema, 'The values, most recently used first'),
  }),
  async (c) => c.json(await listJobSuggestions(c.var.scope), 200),
);
