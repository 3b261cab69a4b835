import { z } from '@hono/zod-openapi';
import { LICENCE_STATUSES } from '../../domain/accounts.ts';
import { dateSchema, idSchema, nameSchema } from '../../http/fieldSchemas.ts';
import { fatigueLimitSchema } from '../fatigue/schemas.ts';
import { jobRequirementsSchema } from '../jobs/schemas.ts';

export const companySchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    timeZone: z.string(),
    licenceStatus: z.enum(LICENCE_STATUSES),
    licenceExpiry: dateSchema,
    fatigueLimits: z.array(fatigueLimitSchema),
    defaultRequirements: jobRequirementsSchema,
  })
  .openapi('Company');

export type Company = z.infer<typeof companySchema>;
