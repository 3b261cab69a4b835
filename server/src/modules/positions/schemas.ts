import { z } from '@hono/zod-openapi';
import { MAX_POSITIONS_PER_REQUEST } from '../../domain/limits.ts';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/fieldSchemas.ts';

const positionInputSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema, at: instantSchema })
  .openapi('PositionInput');

export const positionSchema = z
  .object({ driverId: idSchema, ...positionInputSchema.shape })
  .openapi('Position');

export const positionBatchSchema = z
  .object({ positions: z.array(positionInputSchema).min(1).max(MAX_POSITIONS_PER_REQUEST) })
  .openapi('PositionBatch');

export type PositionInput = z.infer<typeof positionInputSchema>;
export type Position = z.infer<typeof positionSchema>;
