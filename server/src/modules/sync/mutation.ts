import { and, eq } from 'drizzle-orm';
import { matchRecord } from '../../db/companyRecords.ts';
import { mutations } from '../../db/schema/index.ts';
import type { RecordReference } from '../../domain/sync.ts';
import type { RequestScope } from '../../http/router.ts';
import type { Caller } from '../access/caller.ts';
import { runCompanyTransaction, type CompanyTransaction } from './changeLog.ts';
import { loadChangedRecords } from './recordLoaders.ts';
import type { ChangeSet } from './schemas.ts';

export interface Mutation extends CompanyTransaction {
  id: string;
  caller: Caller;
  now: string;
}

/**
 * Runs `write` once per client-generated `mutationId`, and returns the records that it changed.
 * A replay changes nothing and returns the same records.
 */
export async function runMutation(
  scope: RequestScope,
  mutationId: string,
  write: (mutation: Mutation) => Promise<void>,
): Promise<ChangeSet> {
  const { caller, clock } = scope;
  const { companyId, userId } = caller;
  let records: RecordReference[] = [];

  const sequenceNumber = await runCompanyTransaction(scope.db, companyId, async (transaction) => {
    const [storedMutation] = await transaction.db
      .select({ records: mutations.records })
      .from(mutations)
      .where(and(matchRecord(mutations, companyId, mutationId), eq(mutations.userId, userId)));
    if (storedMutation) {
      records = storedMutation.records;
      return;
    }
    await write({ ...transaction, id: mutationId, caller, now: clock.now().toISOString() });
    records = transaction.changes.map(({ entityType, entityId }) => ({ entityType, entityId }));
    await transaction.db.insert(mutations).values({ companyId, userId, id: mutationId, records });
  });

  return { sequenceNumber, ...(await loadChangedRecords(scope, records)) };
}
