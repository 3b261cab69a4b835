import { ERROR_MESSAGES, UNREACHABLE_MESSAGE } from '@/constants/errorMessages';
import type { ErrorBody, ErrorCode } from './generated/api.schemas';

/** Our server answered with its error body. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
  }
}

/** No answer came from our server: no signal, a timeout, a proxy error or a captive portal. */
export class UnreachableError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the user's words for an error. */
export function describeError(error: unknown): string {
  if (error instanceof UnreachableError) return UNREACHABLE_MESSAGE;
  return error instanceof ApiError
    ? ERROR_MESSAGES[error.code]
    : 'Something went wrong. Try again.';
}
