import { z } from '@hono/zod-openapi';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  forbidden: 403,
  licence_suspended: 403,
  wrong_password: 403,
  not_found: 404,
  duplicate_record: 409,
  duplicate_email: 409,
  duplicate_name: 409,
  duplicate_rego: 409,
  version_conflict: 409,
  link_expired: 410,
  link_used: 410,
  payload_too_large: 413,
  unsupported_media: 415,
  invalid_reference: 422,
  invalid_job_state: 422,
  last_admin: 422,
  last_prestart: 422,
  media_missing: 422,
  prestart_required: 422,
  shift_closed: 422,
  step_incomplete: 422,
  step_out_of_order: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} satisfies Record<string, ContentfulStatusCode>;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).openapi('ErrorCode'),
    message: z.string(),
    field: z.string().optional().describe('The refused field, where one is to blame'),
  })
  .openapi('ErrorBody');

export class ApiError extends Error {
  readonly status: ContentfulStatusCode;

  /** `details` are merged into the response body. */
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}
