import { createHmac } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { rethrowAsQueryError } from '../../db/client.ts';
import { rateLimits } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';

const WINDOW_SECONDS = 15 * 60;

/**
 * Attempts allowed per window. An address is charged for failures only, and one account can
 * charge it at most `signInByEmailAndAddress`, so a depot behind one address is not locked out.
 */
export const RATE_LIMITS = {
  signInByEmailAndAddress: 10,
  signInByEmail: 50,
  failureByAddress: 300,
  passwordCheckByUser: 10,
  refreshBySession: 100,
  refreshFailureByAddress: 300,
};

type LimitName = keyof typeof RATE_LIMITS;

class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(limitName: LimitName, retryAfterMs: number) {
    super(
      'rate_limited',
      `${limitName} allows ${RATE_LIMITS[limitName]} attempts in ${WINDOW_SECONDS} seconds`,
    );
    this.retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
  }
}

export const setRetryAfterHeader: MiddlewareHandler = async (c, next) => {
  await next();
  if (c.error instanceof RateLimitError) c.header('Retry-After', String(c.error.retryAfterSeconds));
};

interface AttemptCounter {
  /** Counts an attempt, and throws rate_limited when it exceeds the limit. */
  consume: () => Promise<void>;
  /** Throws rate_limited when no attempt is left. */
  assertAvailable: () => Promise<void>;
  reset: () => Promise<void>;
}

/** The count is a row in PostgreSQL, so every server process shares it. */
export function openAttemptCounter(
  { db, config }: Dependencies,
  limitName: LimitName,
  subject: string,
): AttemptCounter {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: RATE_LIMITS[limitName],
    duration: WINDOW_SECONDS,
  });
  // Hashed, so that the table holds no email or address.
  const key = createHmac('sha256', config.TOKEN_SECRET)
    .update(`${limitName} ${subject}`)
    .digest('hex');

  return {
    async consume() {
      // Unlike consume, penalty rejects only for a database error.
      const { consumedPoints, msBeforeNext } = await limiter
        .penalty(key)
        .catch(rethrowAsQueryError);
      if (consumedPoints > limiter.points) throw new RateLimitError(limitName, msBeforeNext);
    },
    async assertAvailable() {
      const usage = await limiter.get(key).catch(rethrowAsQueryError);
      if (usage?.remainingPoints === 0) throw new RateLimitError(limitName, usage.msBeforeNext);
    },
    async reset() {
      await limiter.delete(key).catch(rethrowAsQueryError);
    },
  };
}

/** Runs `attempt`, and charges `counter` when it refuses the request's credentials. */
export async function countFailure<Result>(
  counter: AttemptCounter,
  attempt: () => Promise<Result>,
): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    if (error instanceof ApiError && error.code !== 'rate_limited') await counter.consume();
    throw error;
  }
}

/** Runs `attempt` unless `clientAddress` has used up its failures. */
export async function limitAddressFailures<Result>(
  dependencies: Dependencies,
  clientAddress: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const counter = openAttemptCounter(dependencies, 'failureByAddress', clientAddress);
  await counter.assertAvailable();
  return countFailure(counter, attempt);
}
