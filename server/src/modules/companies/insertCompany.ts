import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/client.ts';
import { companies, syncCounters } from '../../db/schema/index.ts';
import { DEFAULT_FATIGUE_LIMITS } from '../../domain/fatigue.ts';
import { DEFAULT_JOB_REQUIREMENTS } from '../../domain/jobs.ts';
import type { Company } from './schemas.ts';

type NewCompany = Pick<Company, 'name' | 'timeZone' | 'licenceExpiry'> & Partial<Company>;

/** Inserts a company with its default settings and sync counter, and returns its id. */
export async function insertCompany(db: Database, company: NewCompany): Promise<string> {
  const id = company.id ?? randomUUID();
  await db.insert(companies).values({
    fatigueLimits: DEFAULT_FATIGUE_LIMITS,
    defaultRequirements: DEFAULT_JOB_REQUIREMENTS,
    ...company,
    id,
  });
  await db.insert(syncCounters).values({ companyId: id });
  return id;
}
