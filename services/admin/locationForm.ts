import { z } from 'zod';
import { parseCoordinates } from '@/server/src/domain/coordinateParsing';
import { DEFAULT_FENCE_RADIUS_M, parseFenceRadiusM } from '@/server/src/domain/fenceRadius';
import type { LocationDetails } from '@/services/api/generated/api.schemas';
import {
  allowBlankText,
  createParsedTextSchema,
  createRequiredTextSchema,
  type UniqueNameCheck,
} from './formFields';
import type { ReferenceFormDefinition } from './referenceForm';

export interface LocationForm {
  name: string;
  address: string;
  coordinates: string;
  radiusM: string;
}

function createLocationSchema(
  checkNameIsUnique: UniqueNameCheck,
): z.ZodType<LocationDetails, LocationForm> {
  return z
    .object({
      name: createRequiredTextSchema('Enter a name').superRefine(checkNameIsUnique),
      address: z.string().trim(),
      coordinates: allowBlankText(createParsedTextSchema(parseCoordinates)),
      radiusM: createParsedTextSchema(parseFenceRadiusM),
    })
    .transform(({ coordinates, ...fields }) => ({
      ...fields,
      lat: null,
      lng: null,
      ...coordinates,
    }));
}

export function formatCoordinatesField({ lat, lng }: Pick<LocationDetails, 'lat' | 'lng'>): string {
  return lat === null || lng === null ? '' : `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

function convertLocationToForm(location: LocationDetails): LocationForm {
  const { name, address, radiusM } = location;
  return { name, address, coordinates: formatCoordinatesField(location), radiusM: String(radiusM) };
}

export const LOCATION_FORM: ReferenceFormDefinition<'locationSave', LocationForm> = {
  entity: 'locationSave',
  entityType: 'locations',
  blankValues: {
    name: '',
    address: '',
    coordinates: '',
    radiusM: String(DEFAULT_FENCE_RADIUS_M),
  },
  convertToForm: convertLocationToForm,
  createSchema: createLocationSchema,
};
