import { z } from '@hono/zod-openapi';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../domain/limits.ts';

/** Lower case, as PostgreSQL returns it, so that ids compare equal as strings. */
export const idSchema = z.uuid().toLowerCase();
/** Normalised to UTC with milliseconds, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => /^(19[7-9]|2)/.test(value), {
    error: 'must be in the years 1970 to 2999',
    abort: true,
  })
  .overwrite((value) => new Date(value).toISOString());
export const dateSchema = z.iso.date();
export const nameSchema = z
  .string()
  .trim()
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .min(1)
  .max(MAX_NAME_LENGTH);
export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const mediaUrlSchema = z
  .string()
  .regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
