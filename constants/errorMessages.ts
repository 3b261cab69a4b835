import type { NumberParseError } from '@/server/src/domain/numberParsing';
import type { ErrorCode } from '@/services/api/generated/api.schemas';

export const UNREACHABLE_MESSAGE = "Can't reach the server";

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  invalid_request: "Some of the details aren't valid.",
  invalid_credentials: "That email and password don't match.",
  invalid_token: 'Please sign in again.',
  forbidden: "Your account isn't allowed to do that.",
  licence_suspended: "Your company's licence is suspended.",
  wrong_password: "That isn't your current password.",
  not_found: 'That record is no longer available.',
  duplicate_record: 'That record already exists.',
  duplicate_email: 'Someone already uses that email.',
  duplicate_name: 'That name is already in use.',
  duplicate_rego: 'A vehicle with that rego already exists.',
  version_conflict: 'Someone else changed this first.',
  link_expired: 'This link has expired.',
  link_used: 'This link has already been used.',
  payload_too_large: 'That file is too large.',
  unsupported_media: 'Only PDF, JPEG and PNG files can be used.',
  invalid_reference: 'A driver, vehicle or location in it is no longer available.',
  invalid_job_state: 'The job has moved on, so that no longer applies.',
  last_admin: 'The company needs at least one admin.',
  last_prestart: 'Drivers need a pre-start checklist. Edit or replace it instead.',
  media_missing: "A photo or file didn't arrive.",
  prestart_required: 'A passed pre-start is needed first.',
  shift_closed: 'That shift has ended. Ask your allocator.',
  step_incomplete: 'Something that the job requires is missing.',
  step_out_of_order: "That step doesn't follow the job's last one.",
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  internal_error: 'The server had a problem. Try again shortly.',
  unavailable: 'The server is busy. Try again shortly.',
};

export const NUMBER_ERROR_MESSAGES: Record<NumberParseError, string> = {
  empty: 'Enter a number',
  invalid: 'Use digits only, like 19.5',
  ambiguous: 'That comma could mean decimals or thousands. Use a full stop, or leave it out.',
  too_precise: 'Use at most 3 decimal places',
};
