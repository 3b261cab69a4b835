import type { ParseResult } from './inputProblems.ts';

type CoordinatesResult = ParseResult<{ lat: number; lng: number }>;

interface Angle {
  degrees: number;
  /** Known only when the text names a hemisphere. */
  axis: 'lat' | 'lng' | null;
}

const INVALID_RESULT: CoordinatesResult = { problem: 'invalid_coordinates' };
/** About 0.1 m. */
const DECIMAL_PLACES = 6;
const MAX_PAIR_LENGTH = 100;
const ANGLE_PATTERN = /^([NSEW]?) ?([+-]?) ?(\d[\d.,°'" ]*)([NSEW]?)$/;
const LINK_PATTERN = /(?:https?:\/\/|geo:|www\.|google\.|maps\.)\S+/i;

/** Each captures a latitude and a longitude. A pin comes before "@", the centre of the view. */
const LINK_COORDINATE_PATTERNS = [
  /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?(-?[\d.]+),(-?[\d.]+)/,
  /(?:[?&]ll=|\/maps\/(?:place|search)\/|^geo:)(-?[\d.]+),(-?[\d.]+)/,
  /\/maps\/@(-?[\d.]+),(-?[\d.]+)/,
];

function normaliseSymbols(text: string): string {
  return text
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

/** Adds up degrees, minutes and seconds. Only the last part may have decimals. */
function sumAngleParts(parts: string[]): number | null {
  const values = parts.map((part) => Number(part.replace(',', '.')));
  const [degrees = NaN, minutes = 0, seconds = 0] = values;
  const isValid =
    values.length <= 3 &&
    values.slice(0, -1).every(Number.isInteger) &&
    degrees >= 0 &&
    minutes < 60 &&
    seconds <= 60;
  return isValid ? degrees + minutes / 60 + seconds / 3600 : null;
}

function parseAngle(text: string): Angle | null {
  // A spreadsheet's accounting format writes -33.86 as (33.86).
  const signedText = normaliseSymbols(text).replace(/^\((.*)\)$/, '-$1');
  const [, prefix, sign, digits, suffix] = ANGLE_PATTERN.exec(signedText) ?? [];
  if (!digits || (prefix && suffix)) return null;
  const hemisphere = prefix || suffix;
  const parts = digits.split(/[°'" ]+/).filter(Boolean);
  // Without a degree sign or a hemisphere, "33 51" is two angles.
  if (parts.length > 1 && !hemisphere && !digits.includes('°')) return null;
  const magnitude = sumAngleParts(parts);
  if (magnitude === null) return null;

  if (!hemisphere) return { degrees: sign === '-' ? -magnitude : magnitude, axis: null };
  const isNegative = 'SW'.includes(hemisphere);
  if (sign === (isNegative ? '+' : '-')) return null;
  const axis = 'NS'.includes(hemisphere) ? 'lat' : 'lng';
  return { degrees: isNegative ? -magnitude : magnitude, axis };
}

function combineAngles(latitude: Angle, longitude: Angle): CoordinatesResult {
  const lat = Number(latitude.degrees.toFixed(DECIMAL_PLACES));
  const lng = Number(longitude.degrees.toFixed(DECIMAL_PLACES));
  if (Math.abs(lat) > 180 || Math.abs(lng) > 180 || (lat === 0 && lng === 0)) return INVALID_RESULT;
  if (Math.abs(lat) > 90) {
    return Math.abs(lng) <= 90 ? { problem: 'swapped_coordinates' } : INVALID_RESULT;
  }
  if (latitude.axis === 'lng' || longitude.axis === 'lat') return INVALID_RESULT;
  return { value: { lat, lng } };
}

/** Parses a latitude and a longitude that are already separate, as in two spreadsheet columns. */
export function parseLatitudeAndLongitude(latText: string, lngText: string): CoordinatesResult {
  const latitude = parseAngle(latText);
  const longitude = parseAngle(lngText);
  return latitude && longitude ? combineAngles(latitude, longitude) : INVALID_RESULT;
}

function parseMapLink(link: string): CoordinatesResult {
  const text = link.replace(/%2C/gi, ',').replace(/%20|\+/g, '');
  for (const pattern of LINK_COORDINATE_PATTERNS) {
    const [, latText, lngText] = pattern.exec(text) ?? [];
    if (latText && lngText) return parseLatitudeAndLongitude(latText, lngText);
  }
  return { problem: 'link_without_coordinates' };
}

/** Commas and spaces also occur inside an angle, so every separator is a candidate. */
function listAnglePairs(text: string): [Angle, Angle][] {
  return [...text.matchAll(/[,;/ ]+/g)].flatMap<[Angle, Angle]>(({ 0: separator, index }) => {
    const first = parseAngle(text.slice(0, index));
    const second = parseAngle(text.slice(index + separator.length));
    if (!first || !second || Boolean(first.axis) !== Boolean(second.axis)) return [];
    return [first.axis === 'lng' ? [second, first] : [first, second]];
  });
}

/** Parses pasted decimal degrees, degrees with minutes and seconds, or a map link. */
export function parseCoordinates(input: string): CoordinatesResult {
  const link = LINK_PATTERN.exec(input)?.[0];
  if (link) return parseMapLink(link);

  const text = normaliseSymbols(input).replace(/^[([](.*)[)\]]$/, '$1');
  // "-33,86" is one angle with a decimal comma, not the pair (-33, 86).
  if (text.length > MAX_PAIR_LENGTH || parseAngle(text)) return INVALID_RESULT;
  const [pair, otherPair] = listAnglePairs(text);
  return pair && !otherPair ? combineAngles(...pair) : INVALID_RESULT;
}
