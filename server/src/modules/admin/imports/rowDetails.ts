import { parseCoordinates, parseLatitudeAndLongitude } from '../../../domain/coordinateParsing.ts';
import { DEFAULT_FENCE_RADIUS_M, parseFenceRadiusM } from '../../../domain/fenceRadius.ts';
import type { ParseResult } from '../../../domain/inputProblems.ts';
import { MAX_NAME_LENGTH } from '../../../domain/limits.ts';
import {
  findVehicleProblems,
  MAX_AXLE_GROUPS,
  parseRego,
  parseVehicleMassKg,
} from '../../../domain/vehicleDetails.ts';
import type { AxleGroup } from '../../../domain/vehicles.ts';
import type { LocationDetails, VehicleDetails } from '../schemas.ts';
import type { RowReader } from './rowReader.ts';

function parseName(text: string): ParseResult<string> {
  return text.length > MAX_NAME_LENGTH ? { problem: 'too_long' } : { value: text };
}

/** "x" is refused, because people use it for both answers. */
function parseBoolean(text: string): ParseResult<boolean> {
  if (/^(y|yes|t|true|1|✓|✔)$/i.test(text)) return { value: true };
  if (/^(n|no|f|false|0)$/i.test(text)) return { value: false };
  return { problem: 'invalid_boolean' };
}

/** Every group up to the last one that has a value is required. */
function readAxleGroups({ getText, readOptional, readRequired }: RowReader): AxleGroup[] {
  const paths = Array.from({ length: MAX_AXLE_GROUPS }, (_, index) => `axleGroups.${index}`);
  const hasValue = (path: string): boolean =>
    ['name', 'gmlKg', 'cmlKg'].some((field) => getText(`${path}.${field}`));
  const groupCount = paths.map(hasValue).lastIndexOf(true) + 1;
  return paths.slice(0, groupCount).flatMap((path) => {
    const name = readRequired(`${path}.name`, parseName);
    const gmlKg = readRequired(`${path}.gmlKg`, parseVehicleMassKg);
    const cmlKg = readOptional(`${path}.cmlKg`, parseVehicleMassKg);
    return name && gmlKg ? [{ name, gmlKg, cmlKg: cmlKg ?? gmlKg }] : [];
  });
}

/** The result is usable only when `reader.problems` stays empty. */
export function readVehicle(reader: RowReader): VehicleDetails | undefined {
  const rego = reader.readRequired('rego', parseRego);
  const configuration = reader.readRequired('configuration', parseName);
  const gmlKg = reader.readRequired('gmlKg', parseVehicleMassKg);
  const cmlKg = reader.readOptional('cmlKg', parseVehicleMassKg);
  const cmlEnrolled = reader.readOptional('cmlEnrolled', parseBoolean) ?? false;
  const tareKg = reader.readOptional('tareKg', parseVehicleMassKg) ?? null;
  const axleGroups = readAxleGroups(reader);
  if (!rego || !configuration || !gmlKg || reader.problems.length > 0) return undefined;

  const vehicle = {
    rego,
    configuration,
    gmlKg,
    cmlKg: cmlKg ?? gmlKg,
    cmlEnrolled,
    tareKg,
    axleGroups,
  };
  for (const { path, problem } of findVehicleProblems(vehicle)) {
    reader.reportProblem([path.join('.')], problem);
  }
  return vehicle;
}

function readCentre(reader: RowReader): Pick<LocationDetails, 'lat' | 'lng'> | undefined {
  const latText = reader.getText('lat');
  const lngText = reader.getText('lng');
  if (!latText && !lngText) return reader.readOptional('coordinates', parseCoordinates);
  const result = parseLatitudeAndLongitude(latText, lngText);
  if (!result.problem) return result.value;
  if (latText && lngText) reader.reportProblem(['lat', 'lng'], result.problem);
  else reader.reportProblem([latText ? 'lng' : 'lat'], 'required');
  return undefined;
}

/** The result is usable only when `reader.problems` stays empty. */
export function readLocation(reader: RowReader): LocationDetails | undefined {
  const name = reader.readRequired('name', parseName);
  const address = reader.readOptional('address', parseName) ?? '';
  const centre = readCentre(reader) ?? { lat: null, lng: null };
  const radiusM = reader.readOptional('radiusM', parseFenceRadiusM) ?? DEFAULT_FENCE_RADIUS_M;
  return name ? { name, address, ...centre, radiusM } : undefined;
}
