import { z } from '@hono/zod-openapi';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/fieldSchemas.ts';

export const positionSchema = z
  .object({ driverId: idSchema, lat: latitudeSchema, lng: longitudeSchema, at: instantSchema })
  .openapi('Position');
