import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { MAX_DOCUMENT_BYTES, MAX_IMPORT_BYTES, MAX_JSON_BODY_BYTES } from '../domain/limits.ts';
import { ApiError } from './errors.ts';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function createBodyLimit(limitBytes: number, overheadBytes = 0): MiddlewareHandler {
  return bodyLimit({
    maxSize: limitBytes + overheadBytes,
    onError: (c) => {
      // The rest of the body is never read, so the connection cannot carry another request.
      c.header('Connection', 'close');
      throw new ApiError('payload_too_large', `Request body must be at most ${limitBytes} bytes`);
    },
  });
}

const limitJsonBody = createBodyLimit(MAX_JSON_BODY_BYTES);
const limitImportBody = createBodyLimit(MAX_IMPORT_BYTES);
const limitUploadBody = createBodyLimit(MAX_DOCUMENT_BYTES, MULTIPART_OVERHEAD_BYTES);

export const limitBodySize: MiddlewareHandler = (c, next) => {
  // bodyLimit wraps the request in a web stream, which a body within every limit does not need.
  const declaredBytes = Number(c.req.header('Content-Length') ?? 0);
  if (declaredBytes <= MAX_JSON_BODY_BYTES && !c.req.header('Transfer-Encoding')) return next();

  if (c.req.path === '/media') return limitUploadBody(c, next);
  return c.req.path.startsWith('/imports/') ? limitImportBody(c, next) : limitJsonBody(c, next);
};
