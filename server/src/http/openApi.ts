import type { z } from '@hono/zod-openapi';
import { errorBodySchema } from './errors.ts';

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

export function describeJson<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

/** Without `required`, zod-openapi skips validation of a missing body. */
export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { ...describeJson(schema, 'Request body'), required: true };
}

export const errorResponse = describeJson(errorBodySchema, 'The request was refused or failed');

export function describeResponses<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): { 200: JsonContent<Schema>; default: typeof errorResponse } {
  return { 200: describeJson(schema, description), default: errorResponse };
}
