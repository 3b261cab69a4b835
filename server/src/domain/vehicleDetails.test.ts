import { describe, expect, test } from 'vitest';
import { findVehicleProblems, parseRego, parseVehicleMassKg } from './vehicleDetails.ts';

describe('parseRego', () => {
  test.each(['XQ41TR', ' xq-41 tr ', 'XQ·41·TR', 'XQ–41–TR'])('normalises %j', (text) => {
    expect(parseRego(text)).toEqual({ value: 'XQ41TR' });
  });

  test.each(['-', 'XQ41TR/2', 'ABCDEFGHIJK', '1.23E+45'])('refuses %j', (text) => {
    expect(parseRego(text)).toEqual({ problem: 'invalid_rego' });
  });
});

describe('parseVehicleMassKg', () => {
  test.each([
    '42500',
    '42,500',
    '42 500',
    '42\u00a0500',
    "42'500",
    '42.500',
    '42.500 kg',
    '42500KG',
    '42500.00',
    '42500,0',
    '42,500.00',
    '42.500,00',
    '42.5 t',
    '42,5t',
    '42,500 tonnes',
  ])('reads %j as 42500', (text) => {
    expect(parseVehicleMassKg(text)).toEqual({ value: 42_500 });
  });

  test('applies defaultUnit only when the text names no unit', () => {
    expect(parseVehicleMassKg('16.1', 't')).toEqual({ value: 16_100 });
    expect(parseVehicleMassKg('16100 kg', 't')).toEqual({ value: 16_100 });
  });

  test.each([
    ['42.5', 'mass_too_small'],
    ['42,5', 'mass_too_small'],
    ['43', 'mass_too_small'],
    ['42500 t', 'mass_too_large'],
    ['42500.5', 'invalid_mass'],
    ['-42500', 'invalid_mass'],
    ['42500 lb', 'invalid_mass'],
    // A spreadsheet rounds the value when it writes this form.
    ['4.25E+04', 'invalid_mass'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parseVehicleMassKg(text)).toEqual({ problem });
  });
});

describe('findVehicleProblems', () => {
  const steer = { name: 'Steer', gmlKg: 6500, cmlKg: 6500 };
  const vehicle = { gmlKg: 42_500, cmlKg: 42_500, tareKg: null, axleGroups: [steer] };

  test('accepts a cmlKg equal to gmlKg', () => {
    expect(findVehicleProblems(vehicle)).toEqual([]);
  });

  test.each([
    ['cml_below_gml', ['cmlKg'], { cmlKg: 42_499 }],
    ['tare_not_below_gml', ['tareKg'], { tareKg: 42_500 }],
    ['cml_below_gml', ['axleGroups', 0, 'cmlKg'], { axleGroups: [{ ...steer, cmlKg: 6000 }] }],
    [
      'repeated_value',
      ['axleGroups', 1, 'name'],
      { axleGroups: [steer, { ...steer, name: 'STEER' }] },
    ],
  ])('reports %s at %j', (problem, path, change) => {
    expect(findVehicleProblems({ ...vehicle, ...change })).toEqual([{ path, problem }]);
  });
});
