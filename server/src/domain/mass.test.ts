import { describe, expect, test } from 'vitest';
import {
  findMassBlock,
  getMassLimits,
  hasAxleMismatch,
  isOverLimit,
  suggestGrossKg,
} from './mass.ts';

const VEHICLE = {
  id: 'current',
  gmlKg: 42_500,
  cmlKg: 43_500,
  axleGroups: [{ name: 'Drive', gmlKg: 16_500, cmlKg: 17_000 }],
};

test.each([
  [42_500, [16_500], false, false],
  [42_501, [], false, true],
  [40_000, [16_501], false, true],
  [43_500, [17_000], true, false],
  [43_501, [], true, true],
  [40_000, [17_001], true, true],
])(
  'grossKg %d and axleKg %j with cmlEnrolled %s gives overLimit %s',
  (grossKg, axleKg, cmlEnrolled, expected) => {
    const limits = getMassLimits({ ...VEHICLE, cmlEnrolled });
    expect(isOverLimit({ grossKg, axleKg }, limits)).toBe(expected);
  },
);

test.each([
  [[20_000, 20_800], false],
  [[20_000, 20_801], true],
  [[20_000, 19_199], true],
  [[], false],
])('axleKg %j against grossKg 40000 gives hasAxleMismatch %s', (axleKg, expected) => {
  expect(hasAxleMismatch({ grossKg: 40_000, axleKg })).toBe(expected);
});

test.each([
  [18_300, 't', 50_640],
  [18_300, 'm3', null],
  [null, 't', null],
])('tareKg %s with a line in %s suggests %s', (tareKg, unit, expected) => {
  const load = [
    { quantity: 31.84, unit },
    { quantity: 500, unit: 'kg' },
  ];
  expect(suggestGrossKg(tareKg, load)).toBe(expected);
});

describe('findMassBlock', () => {
  const legal = { vehicleId: 'current', overLimit: false };
  const over = { vehicleId: 'current', overLimit: true };
  const enrolled = { massRecords: [legal], cmlEnrolled: true };

  function buildContext({ mass = true, massRecords = [], cmlEnrolled = false, ...options }) {
    return {
      job: { id: 'job', requires: { mass }, massRecords },
      vehicle: { ...VEHICLE, cmlEnrolled },
      hasCmlTemplate: options.hasCmlTemplate ?? true,
      checklistResults: (options.results ?? []).map((result, index) => ({
        type: 'cml',
        jobId: 'job',
        vehicleId: 'current',
        result,
        completedAt: new Date(index).toISOString(),
      })),
    };
  }

  test.each([
    ['no record', 'unweighed', {}],
    ['no record when mass is not required', null, { mass: false }],
    ["another vehicle's record", 'unweighed', { massRecords: [{ ...legal, vehicleId: 'other' }] }],
    ['a latest record that is over', 'over_limit', { massRecords: [legal, over] }],
    ['an overload when mass is not required', 'over_limit', { mass: false, massRecords: [over] }],
    ['a legal reweighing', null, { massRecords: [over, legal] }],
    ['an enrolled vehicle', 'cml_unchecked', enrolled],
    ['an enrolled vehicle without a template', null, { ...enrolled, hasCmlTemplate: false }],
    ['a failed CML checklist', 'cml_failed', { ...enrolled, results: ['passed', 'failed'] }],
    ['a CML checklist that passes later', null, { ...enrolled, results: ['failed', 'passed'] }],
  ])('%s gives %s', (_title, expected, options) => {
    expect(findMassBlock(buildContext(options))).toBe(expected);
  });
});
