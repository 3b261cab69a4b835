import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { MAX_DOCUMENT_BYTES, MAX_JSON_BODY_BYTES } from '../domain/limits.ts';
import { ApiError } from './errors.ts';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function createBodyLimit(limitBytes: number, overheadBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: limitBytes + overheadBytes,
    onError: () => {
      throw new ApiError('payload_too_large', `Request body must be at most ${limitBytes} bytes`);
    },
  });
}

const limitJsonBody = createBodyLimit(MAX_JSON_BODY_BYTES, 0);
const limitUploadBody = createBodyLimit(MAX_DOCUMENT_BYTES, MULTIPART_OVERHEAD_BYTES);

export const limitBodySize: MiddlewareHandler = (c, next) =>
  c.req.path === '/media' ? limitUploadBody(c, next) : limitJsonBody(c, next);
