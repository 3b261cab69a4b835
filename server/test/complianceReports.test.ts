import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { fatigueEvents, massRecords, shifts, waitEvents } from '../src/db/schema/index.ts';
import { buildChecklist, createJob, getWorkingSet } from './support/apiActions.ts';
import { buildDropWait, deliverJob } from './support/deliveries.ts';
import { test as baseTest } from './support/fixtures.ts';
import { getCsvRecords, getReport } from './support/reports.ts';

// Sydney's clocks went from 2 am (+10:00) to 3 am (+11:00) on Sunday 5 October 2025.
const RANGE = { from: '2025-10-04', to: '2025-10-07' };

const test = baseTest.extend({
  /** `times` holds the shift's start, the start and end of each rest, and the shift's end. */
  insertShift: ({ server, company }, provide) =>
    provide(async (times, vehicle = company.vehicle) => {
      const shiftId = randomUUID();
      const owner = { companyId: company.id, driverId: company.driver.id };
      const restKinds = times.slice(2).map((_, index) => (index % 2 ? 'rest_end' : 'rest_start'));
      const kinds = ['work_start', ...restKinds, 'work_end'];
      await server.db.insert(shifts).values({
        ...owner,
        id: shiftId,
        vehicleId: vehicle.id,
        prestartId: randomUUID(),
        status: 'closed',
        startAt: times[0],
        endAt: times.at(-1),
      });
      await server.db.insert(fatigueEvents).values(
        times.map((at, index) => ({
          ...owner,
          id: randomUUID(),
          shiftId,
          kind: kinds[index],
          at,
        })),
      );
    }),
  getWeeks: ({ allocator, company }, provide) =>
    provide((range) =>
      getReport(allocator, 'work-rest/weeks', { ...range, driverId: company.driver.id }),
    ),
});

describe('work and rest', () => {
  test('splits a night shift at midnight and skips the hour that daylight saving removes', async ({
    insertShift,
    getWeeks,
  }) => {
    await insertShift([
      '2025-10-04T21:00+10:00',
      '2025-10-04T23:40+10:00',
      '2025-10-05T00:10+10:00',
      '2025-10-05T06:00+11:00',
    ]);
    expect(await getWeeks(RANGE)).toMatchObject([
      {
        workMinutes: 450,
        restMinutes: 30,
        breachCount: 0,
        days: [
          { date: '2025-10-04', workMinutes: 160, restMinutes: 20 },
          { date: '2025-10-05', workMinutes: 290, restMinutes: 10 },
        ],
      },
    ]);
  });

  test('counts the hour that repeats when daylight saving ends', async ({
    insertShift,
    getWeeks,
  }) => {
    await insertShift(['2025-04-06T00:00+11:00', '2025-04-06T04:00+10:00']);
    expect(await getWeeks({ from: '2025-04-06', to: '2025-04-06' })).toMatchObject([
      { workMinutes: 300 },
    ]);
  });

  test('counts a pause under 15 minutes as work', async ({ insertShift, getWeeks }) => {
    await insertShift(
      ['06:00', '08:00', '08:14', '10:00'].map((time) => `2025-10-06T${time}+11:00`),
    );
    expect(await getWeeks(RANGE)).toMatchObject([{ workMinutes: 240, restMinutes: 0 }]);
  });

  test('finds a breach whose work began before the range', async ({ allocator, insertShift }) => {
    await insertShift(['2025-10-03T20:00+10:00', '2025-10-04T02:00+10:00']);
    expect(await getReport(allocator, 'work-rest', RANGE)).toMatchObject([
      { name: 'Driver One', dayCount: 1, workMinutes: 120, breachCount: 1, regos: ['XQ41TR'] },
    ]);
  });

  test('exports each day, and a total for each week from Monday', async ({
    allocator,
    company,
    insertShift,
  }) => {
    await insertShift(['2025-10-05T08:00+11:00', '2025-10-05T10:00+11:00']);
    await insertShift(['2025-10-06T06:00+11:00', '2025-10-06T11:45+11:00']);
    await insertShift(['2025-10-07T06:00+11:00', '2025-10-07T09:00+11:00'], company.otherVehicle);

    expect(await getCsvRecords(allocator, 'work-rest', RANGE)).toMatchObject([
      { Period: 'Day', From: '2025-10-05', 'Work (h)': '2' },
      { Period: 'Week', From: '2025-10-04', To: '2025-10-05', 'Work (h)': '2' },
      {
        Period: 'Day',
        'Work (h)': '5.75',
        'Breach details': '11:15 to 11:45 over 5.25 h of work in 5.5 h',
      },
      { Period: 'Day', 'Work (h)': '3', Regos: 'XN08RG' },
      {
        Period: 'Week',
        From: '2025-10-06',
        'Work (h)': '8.75',
        Regos: 'XQ41TR; XN08RG',
        Breaches: '1',
      },
    ]);
  });
});

describe('waiting time', () => {
  test('totals elapsed minutes by location and by the day of arrival', async ({
    allocator,
    driver,
    company,
    shift,
  }) => {
    const waits = [
      buildDropWait(company.origin, '2025-10-04T23:50:00+10:00', '2025-10-05T00:15:00+10:00'),
      buildDropWait(company.destination, '2025-10-05T01:45:00+10:00', '2025-10-05T03:15:00+11:00'),
      buildDropWait(
        company.origin,
        '2025-10-05T08:00:00+11:00',
        '2025-10-05T08:12:00+11:00',
        'manual',
      ),
    ];
    for (const wait of waits) {
      await deliverJob(
        { allocator, driver, company, shift },
        { dropCaptures: { waitEvents: [wait] } },
      );
    }

    expect(await getReport(allocator, 'waits', RANGE)).toMatchObject({
      waitCount: 3,
      totalMinutes: 67,
      days: [
        { date: '2025-10-04', totalMinutes: 25 },
        { date: '2025-10-05', totalMinutes: 42 },
      ],
      locations: [
        { name: 'North Quarry', waitCount: 2, totalMinutes: 37, longestMinutes: 25 },
        { name: 'Harbour Link', waitCount: 1, totalMinutes: 30, longestMinutes: 30 },
      ],
    });
    expect(
      await getCsvRecords(allocator, 'waits', { ...RANGE, locationId: company.destination.id }),
    ).toMatchObject([
      { Arrived: '2025-10-05 01:45', Left: '2025-10-05 03:15', Minutes: '30', Source: 'GPS' },
    ]);
  });

  test('omits a wait that has not ended', async ({ server, allocator, company }) => {
    const job = await createJob(allocator, company);
    const wait = buildDropWait(company.origin, '2025-10-04T08:00:00+10:00', null);
    await server.db
      .insert(waitEvents)
      .values({ ...wait, companyId: company.id, jobId: job.id, driverId: job.driverId });
    expect((await getReport(allocator, 'waits', RANGE)).waitCount).toBe(0);
  });
});

test('the mass register keeps an overload beside its reweigh', async ({
  server,
  allocator,
  company,
}) => {
  const { id: jobId, driverId } = await createJob(allocator, company);
  const limits = { scheme: 'gml', grossKg: 42_500, axleGroups: [{ name: 'Steer', limitKg: 6500 }] };
  const record = { companyId: company.id, jobId, driverId, vehicleId: company.vehicle.id, limits };
  await server.db.insert(massRecords).values([
    {
      ...record,
      id: randomUUID(),
      recordedAt: '2025-10-04T08:00+10:00',
      grossKg: 43_000,
      axleKg: [6600],
      overLimit: true,
    },
    {
      ...record,
      id: randomUUID(),
      recordedAt: '2025-10-04T08:20+10:00',
      grossKg: 42_400,
      axleKg: [],
      overLimit: false,
    },
  ]);

  expect(await getReport(allocator, 'mass', RANGE)).toEqual({ recordCount: 2, overLimitCount: 1 });
  expect(await getCsvRecords(allocator, 'mass', RANGE)).toMatchObject([
    {
      Weighed: '2025-10-04 08:00',
      Rego: 'XQ41TR',
      'Axle groups (kg)': 'Steer 6600 (limit 6500)',
      'Over a limit': 'Yes',
    },
    {
      'Gross (kg)': '42400',
      'Gross limit (kg)': '42500',
      'Axle groups (kg)': 'Gross only',
      'Over a limit': 'No',
    },
  ]);
  expect(await getCsvRecords(allocator, 'mass', { ...RANGE, show: 'exceptions' })).toHaveLength(1);
});

test('the checklist register shows failures and who cleared them', async ({
  allocator,
  driver,
  company,
}) => {
  const attempts = { '06:00': ['false'], '07:00': ['true', 'false'], '08:00': [] };
  for (const [time, values] of Object.entries(attempts)) {
    const checklist = buildChecklist(
      company.prestartTemplate,
      values,
      `2025-10-04T${time}:00+10:00`,
    );
    await driver.post('/checklist-results', {
      ...checklist,
      vehicleId: company.vehicle.id,
      shiftId: null,
      jobId: null,
    });
  }
  const alert = (await getWorkingSet(allocator)).alerts.find(({ priority }) => priority === 'high');
  await allocator.put(`/alerts/${alert.id}/resolution`, {
    mutationId: randomUUID(),
    note: 'New pads',
  });

  expect(await getReport(allocator, 'checklists', RANGE)).toEqual({
    resultCount: 3,
    faultCount: 2,
    unclearedCount: 1,
  });
  expect(
    await getCsvRecords(allocator, 'checklists', { ...RANGE, show: 'exceptions' }),
  ).toMatchObject([
    {
      Result: 'Failed',
      'Failed items': 'Do the brakes work?',
      'Cleared by': 'Allocator One',
      'Clearance note': 'New pads',
    },
    { Result: 'Passed', 'Failed items': 'Are the mirrors clean?', 'Cleared by': '', Cleared: '' },
  ]);
});
