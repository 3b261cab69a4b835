import { DrizzleQueryError } from 'drizzle-orm';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import pg from 'pg';
import { describeError } from '../logging.ts';
import { ApiError } from './errors.ts';
import type { AppEnv } from './router.ts';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const DATA_EXCEPTION_CLASS = '22';
/** Connection exception, insufficient resources, and operator intervention such as a shutdown. */
const OUTAGE_CLASSES = ['08', '53', '57'];

function convertDatabaseError({ code, detail, message }: pg.DatabaseError): ApiError | null {
  if (code === FOREIGN_KEY_VIOLATION) return new ApiError('invalid_reference', detail ?? message);
  if (code === UNIQUE_VIOLATION) return new ApiError('duplicate_record', message);
  if (code?.startsWith(DATA_EXCEPTION_CLASS)) return new ApiError('invalid_request', message);
  if (OUTAGE_CLASSES.some((errorClass) => code?.startsWith(errorClass))) {
    return new ApiError('unavailable', `The database is unavailable (SQLSTATE ${code})`);
  }
  return null;
}

/** Returns null for an unexpected error. */
function convertToApiError(error: Error): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalid_request', error.message);
  }
  if (!(error instanceof DrizzleQueryError)) return null;
  return error.cause instanceof pg.DatabaseError
    ? convertDatabaseError(error.cause)
    : new ApiError('unavailable', 'The database is unreachable');
}

export function handleError(error: Error, c: Context<AppEnv>): Response {
  const apiError =
    convertToApiError(error) ?? new ApiError('internal_error', 'Unexpected server error');
  if (apiError.status >= 500) {
    const { method, path } = c.req;
    c.var.dependencies.logger.error(
      { method, path, error: describeError(error) },
      'request failed',
    );
  }
  return c.json(
    { code: apiError.code, message: apiError.message, ...apiError.details },
    apiError.status,
  );
}
