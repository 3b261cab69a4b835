import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseCoordinates, parseLatitudeAndLongitude } from './coordinateParsing.ts';

describe('parseCoordinates', () => {
  test.each([
    '-33.86, 151.2',
    '-33.86,151.2',
    ' -33.86\t151.2\n',
    '(-33.86, 151.2)',
    '−33.86, 151.2',
    '–33.86, +151.2',
    '-33,86; 151,2',
    '-33,86 151,2',
    '-33,86,151,2',
    '33.86° S, 151.2° E',
    'S33.86 E151.2',
    '151.2 e, 33.86 s',
    `33°51'36.0"S 151°12'00.0"E`,
    '33° 51′ 36″ S, 151° 12′ 0″ E',
    'S 33 51.6 E 151 12',
    `-33°51'36", 151°12'`,
    'https://www.google.com/maps/@-33.86,151.2,15z',
    'https://maps.google.com/?q=-33.86,151.2',
    'https://www.google.com/maps/search/?api=1&query=-33.86%2C151.2',
    'https://www.google.com/maps/search/-33.86,+151.2?entry=tts',
    'https://www.google.com/maps/place/Wharf/@-33.9,151.1,12z/data=!4m6!8m2!3d-33.86!4d151.2',
    'Dropped pin https://maps.apple.com/?ll=-33.86,151.2&q=Pin',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ value: { lat: -33.86, lng: 151.2 } });
  });

  test.each([
    ['151.2, -33.86', 'swapped_coordinates'],
    ['-33,86', 'invalid_coordinates'],
    ['-33,86,151', 'invalid_coordinates'],
    ['-33.86', 'invalid_coordinates'],
    ['0, 0', 'invalid_coordinates'],
    ['-33.86, 251.2', 'invalid_coordinates'],
    ['33.86 S, 51.2 N', 'invalid_coordinates'],
    ['-33.86 N, 151.2 E', 'invalid_coordinates'],
    [`33°61'S 151°12'E`, 'invalid_coordinates'],
    ['120 Quarry Rd', 'invalid_coordinates'],
    ['https://maps.app.goo.gl/AbC123', 'link_without_coordinates'],
    ['https://www.google.com/maps/dir/Quarry/Wharf/@-33.8,151.1,11z', 'link_without_coordinates'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parseCoordinates(text)).toEqual({ problem });
  });

  test('reads back any pair written with six decimals', () => {
    const createDegrees = (limit) =>
      fc
        .integer({ min: -limit * 1e6, max: limit * 1e6 })
        .filter(Boolean)
        .map((value) => value / 1e6);
    fc.assert(
      fc.property(createDegrees(90), createDegrees(180), (lat, lng) => {
        expect(parseCoordinates(`${lat.toFixed(6)}, ${lng.toFixed(6)}`)).toEqual({
          value: { lat, lng },
        });
      }),
    );
  });
});

test('parseLatitudeAndLongitude reads a number in brackets as negative', () => {
  expect(parseLatitudeAndLongitude('(33.697)', '151.085')).toEqual({
    value: { lat: -33.697, lng: 151.085 },
  });
});
