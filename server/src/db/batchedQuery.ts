import DataLoader from 'dataloader';
import type { Database } from './client.ts';
import { definePreparedQuery } from './preparedQuery.ts';

/** Small enough that PostgreSQL works on one batch while Node handles another. */
const MAX_BATCH_SIZE = 10;

/**
 * Lets the requests of one event loop turn share one round trip. Nothing is cached or delayed.
 * `runBatch` returns one result per input, in order.
 */
export function defineBatchedQuery<Input, Result>(
  runBatch: (db: Database, inputs: readonly Input[]) => Promise<readonly Result[]>,
): (db: Database, input: Input) => Promise<Result> {
  const getLoader = definePreparedQuery(
    (db) =>
      new DataLoader<Input, Result>((inputs) => runBatch(db, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: (dispatch) => setImmediate(dispatch),
      }),
  );
  return (db, input) => getLoader(db).load(input);
}
