import { z } from '@hono/zod-openapi';
import { JOB_STATUS_FILTERS } from '../../domain/jobSearch.ts';
import { MAX_NAME_LENGTH } from '../../domain/limits.ts';
import { dateSchema } from '../../http/fieldSchemas.ts';
import { jobSchema } from '../jobs/schemas.ts';

export const jobSearchRequestSchema = z.object({
  from: dateSchema,
  to: dateSchema,
  query: z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH)
    .default('')
    .describe('Part of a customer, driver or rego; or a job or docket number of any date'),
  status: z.enum(JOB_STATUS_FILTERS).optional(),
  cursor: z
    .string()
    .regex(/^\d{4}-\d{2}-\d{2}_\d{1,9}$/)
    .optional()
    .describe('The nextCursor of the previous page'),
});

export const jobSearchPageSchema = z
  .object({ jobs: z.array(jobSchema), nextCursor: z.string().nullable() })
  .openapi('JobSearchPage');

export const jobSuggestionsSchema = z
  .object({ customers: z.array(z.string()), products: z.array(z.string()) })
  .openapi('JobSuggestions');

export type JobSearchRequest = z.infer<typeof jobSearchRequestSchema>;
export type JobSearchPage = z.infer<typeof jobSearchPageSchema>;
export type JobSuggestions = z.infer<typeof jobSuggestionsSchema>;
