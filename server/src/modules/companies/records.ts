import { eq } from 'drizzle-orm';
import { companies } from '../../db/schema/index.ts';
import type { ReadScope } from '../sync/selection.ts';
import type { Company } from './schemas.ts';

export function loadCompanies({ db, caller }: ReadScope): Promise<Company[]> {
  return db.select().from(companies).where(eq(companies.id, caller.companyId));
}
