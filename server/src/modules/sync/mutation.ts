import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/preparedQuery.ts';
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

const keyPlaceholders = {
  companyId: sql.placeholder('companyId'),
  userId: sql.placeholder('userId'),
  id: sql.placeholder('id'),
};

const getFindMutationQuery = definePreparedQuery((db) =>
  db
    .select({ records: mutations.records })
    .from(mutations)
    .where(
      and(
        eq(mutations.companyId, keyPlaceholders.companyId),
        eq(mutations.userId, keyPlaceholders.userId),
        eq(mutations.id, keyPlaceholders.id),
      ),
    )
    .prepare('find_mutation'),
);

const getInsertMutationQuery = definePreparedQuery((db) =>
  db
    .insert(mutations)
    .values({ ...keyPlaceholders, records: sql.placeholder('records') })
    .prepare('insert_mutation'),
);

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
  const key = { companyId, userId, id: mutationId };
  let records: RecordReference[] = [];

  const sequenceNumber = await runCompanyTransaction(scope.db, companyId, async (transaction) => {
    const [storedMutation] = await getFindMutationQuery(transaction.db).execute(key);
    if (storedMutation) {
      records = storedMutation.records;
      return;
    }
    await write({ ...transaction, id: mutationId, caller, now: clock.now().toISOString() });
    records = transaction.changes.map(({ entityType, entityId }) => ({ entityType, entityId }));
    await getInsertMutationQuery(transaction.db).execute({ ...key, records });
  });

  const changed = await loadChangedRecords(scope, records);
  return { sequenceNumber, records: changed.records.parse(), removed: changed.removed };
}
