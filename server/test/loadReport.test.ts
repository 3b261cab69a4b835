import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { jobs, projects } from '../src/db/schema/index.ts';
import { REPORT_NAMES } from '../src/domain/reports.ts';
import {
  advanceJob,
  buildJobPlan,
  buildProof,
  buildQuantities,
  createJob,
  editJob,
  sendStep,
  startShift,
} from './support/apiActions.ts';
import { requireSuccess, signInClient } from './support/apiClient.ts';
import { deliverJob, sendCorrection } from './support/deliveries.ts';
import { test as baseTest } from './support/fixtures.ts';
import { getCsvRecords, getReport } from './support/reports.ts';

// Sydney's clocks went from 2 am (+10:00) to 3 am (+11:00) on Sunday 5 October 2025.
const RANGE = { from: '2025-10-04', to: '2025-10-05' };
const SATURDAY_NOON = '2025-10-04T12:00:00+10:00';

const test = baseTest.extend({
  deliver: ({ allocator, driver, company, shift }, provide) =>
    provide((options) =>
      deliverJob({ allocator, driver, company, shift }, { deliveredAt: SATURDAY_NOON, ...options }),
    ),
});

describe('load totals', () => {
  test('keep units apart, and chart only those with a mass', async ({ allocator, deliver }) => {
    await deliver({ customer: 'Beta', lines: [{ drop: 10.1 }, { drop: 750, unit: 'kg' }] });
    await deliver({ customer: 'Beta', lines: [{ drop: 20.2 }] });
    await deliver({ customer: 'Alpha', lines: [{ drop: 12.5, unit: 'm3' }] });

    expect(await getReport(allocator, 'loads', RANGE)).toMatchObject({
      loadCount: 3,
      totals: [
        { quantity: 30.3, unit: 't' },
        { quantity: 750, unit: 'kg' },
        { quantity: 12.5, unit: 'm3' },
      ],
      days: [{ date: '2025-10-04', tonnes: 31.05 }],
      customers: [
        { name: 'Alpha', loadCount: 1, totals: [{ quantity: 12.5 }] },
        { name: 'Beta', loadCount: 2, totals: [{ quantity: 30.3 }, { quantity: 750 }] },
      ],
    });
  });

  test('follow local midnight across a daylight-saving change', async ({ allocator, deliver }) => {
    await deliver({ deliveredAt: '2025-10-03T23:59:00+10:00', lines: [{ drop: 1 }] });
    await deliver({ deliveredAt: '2025-10-04T23:59:00+10:00', lines: [{ drop: 2 }] });
    await deliver({ deliveredAt: '2025-10-05T00:00:00+10:00', lines: [{ drop: 4 }] });
    await deliver({ deliveredAt: '2025-10-05T23:59:00+11:00', lines: [{ drop: 8 }] });
    await deliver({ deliveredAt: '2025-10-06T00:00:00+11:00', lines: [{ drop: 16 }] });

    expect((await getReport(allocator, 'loads', RANGE)).days).toEqual([
      { date: '2025-10-04', tonnes: 2 },
      { date: '2025-10-05', tonnes: 12 },
    ]);
  });

  test('use the latest correction', async ({ allocator, deliver }) => {
    const job = await deliver({ lines: [{ drop: 318.4 }] });
    await sendCorrection(allocator, job, { quantity: 31.48 });
    await sendCorrection(allocator, job, { quantity: 31.84 });
    expect((await getReport(allocator, 'loads', RANGE)).totals).toEqual([
      { quantity: 31.84, unit: 't' },
    ]);
  });

  test('follow an edit of a load that is invoiced as planned', async ({ allocator, deliver }) => {
    const job = await deliver({ lines: [{ planned: 25 }] });
    const loadLines = [{ ...job.loadLines[0], plannedQty: 14, unit: 'm3' }];
    requireSuccess(await editJob(allocator, job, { loadLines }));
    expect((await getReport(allocator, 'loads', RANGE)).totals).toEqual([
      { quantity: 14, unit: 'm3' },
    ]);
  });

  test('merge customers that differ only in case or spacing', async ({ allocator, deliver }) => {
    await deliver({ customer: 'acme civil', lines: [{ drop: 1 }] });
    await deliver({ customer: 'Acme Civil', lines: [{ drop: 2 }] });
    await deliver({ customer: 'Acme  Civil ', lines: [{ drop: 4 }] });
    const filter = { ...RANGE, customer: 'ACME CIVIL' };
    expect((await getReport(allocator, 'loads', filter)).customers).toMatchObject([
      { name: 'Acme Civil', loadCount: 3, totals: [{ quantity: 7 }] },
    ]);
  });

  test('count the first received of two deliveries', async ({
    allocator,
    driver,
    otherDriver,
    company,
    shift,
  }) => {
    const otherShift = await startShift(otherDriver, company, { vehicle: company.otherVehicle });
    const job = await createJob(allocator, company);
    await advanceJob(driver, job, shift, 'arrive_drop');
    requireSuccess(await editJob(allocator, job, { driverId: company.otherDriver.id }));
    const buildDrop = (quantity) => ({
      occurredAt: SATURDAY_NOON,
      quantities: buildQuantities(job, quantity),
    });
    requireSuccess(await sendStep(otherDriver, job, otherShift, 'complete', buildDrop(18)));
    requireSuccess(await sendStep(driver, job, shift, 'complete', buildDrop(25)));

    expect(await getCsvRecords(allocator, 'loads', RANGE)).toMatchObject([
      { Quantity: '18', Driver: 'Driver Two', Rego: 'XN08RG' },
    ]);
    expect((await getReport(allocator, 'loads', RANGE)).totals).toMatchObject([{ quantity: 18 }]);
    expect((await driver.get('/shift-history')).body.rows).toMatchObject([{ loads: [] }]);
  });

  test('filter by customer, by project and by no project', async ({
    server,
    company,
    allocator,
    deliver,
  }) => {
    const projectId = randomUUID();
    await server.db
      .insert(projects)
      .values({ companyId: company.id, id: projectId, name: 'Bypass' });
    await deliver({ customer: '100% Civil', projectId, lines: [{ drop: 1 }] });
    await deliver({ customer: '100% Civil', lines: [{ drop: 2 }] });
    await deliver({ lines: [{ drop: 4 }] });

    const getTonnes = async (filter) =>
      (await getReport(allocator, 'loads', { ...RANGE, ...filter })).totals[0].quantity;
    expect(await getTonnes({ customer: '100% Civil' })).toBe(3);
    expect(await getTonnes({ projectId })).toBe(1);
    expect(await getTonnes({ projectId: 'none' })).toBe(6);
  });
});

describe('the load export', () => {
  test('has corrected values, local times and text as text', async ({ allocator, deliver }) => {
    const job = await deliver({ customer: '=1+1', docketNo: '12E5', serviceDate: '2025-10-03' });
    await sendCorrection(allocator, job, { quantity: 19.95 });
    await sendCorrection(allocator, job, { docketNo: '00123' });

    expect(await getCsvRecords(allocator, 'loads', RANGE)).toEqual([
      {
        Delivered: '2025-10-04 12:00',
        'Job date': '2025-10-03',
        Job: 'J-1001',
        Customer: "'=1+1",
        Project: '',
        Pickup: 'North Quarry',
        Drop: 'Harbour Link',
        Docket: '="00123"',
        Product: 'Road base',
        Quantity: '19.95',
        Unit: 't',
        'Quantity as': 'delivered',
        'Loaded quantity': '20',
        'Loaded unit': 't',
        Corrected: 'Yes',
        Driver: 'Driver One',
        Rego: 'XQ41TR',
        'Time zone': 'Australia/Sydney',
      },
    ]);
  });

  test('falls back to the loaded quantity, then to the planned one', async ({
    allocator,
    deliver,
  }) => {
    await deliver({ lines: [{ planned: 30, pickup: 29 }] });
    await deliver({ lines: [{ planned: 25 }], deliveredAt: '2025-10-04T13:00:00+10:00' });
    expect(await getCsvRecords(allocator, 'loads', RANGE)).toMatchObject([
      { Quantity: '29', 'Quantity as': 'loaded' },
      { Quantity: '25', 'Quantity as': 'planned' },
    ]);
  });

  test('lists each load once when pages and batches split equal times', async ({
    server,
    company,
    allocator,
  }) => {
    const rows = Array.from({ length: 510 }, (_, index) => ({
      ...buildJobPlan(company),
      companyId: company.id,
      id: randomUUID(),
      jobNumber: index,
      source: 'allocator',
      status: 'completed',
      runOrder: index,
      completedAt: SATURDAY_NOON,
      updatedAt: SATURDAY_NOON,
    }));
    await server.db.insert(jobs).values(rows);

    let page = await getReport(allocator, 'loads/rows', RANGE);
    const pagedRows = [...page.rows];
    while (page.nextCursor) {
      page = await getReport(allocator, 'loads/rows', { ...RANGE, cursor: page.nextCursor });
      pagedRows.push(...page.rows);
    }
    const records = await getCsvRecords(allocator, 'loads', RANGE);
    const expectedJobs = rows.map((row) => `J-${row.jobNumber}`).sort();
    expect(pagedRows.map((row) => `J-${row.jobNumber}`).sort()).toEqual(expectedJobs);
    expect(records.map((record) => record.Job).sort()).toEqual(expectedJobs);
  });
});

describe('report access', () => {
  test.for(REPORT_NAMES)('%s returns 403 to a driver', async (name, { driver }) => {
    const query = new URLSearchParams(RANGE);
    expect((await driver.get(`/reports/${name}?${query}`)).status).toBe(403);
    expect((await driver.get(`/reports/${name}/export?${query}`)).status).toBe(403);
  });

  test("omits another company's loads", async ({ server, otherCompany, deliver }) => {
    await deliver();
    const outsider = await signInClient(server.url, otherCompany.allocator);
    expect(await getCsvRecords(outsider, 'loads', RANGE)).toEqual([]);
  });

  test.for([
    'export?from=2025-10-05&to=2025-10-04',
    'export?from=2024-01-01&to=2025-01-01',
    'export?from=2025-02-30&to=2025-03-05',
    'export?from=0000-01-01&to=0000-01-02',
    'export?from=2025-10-04&to=2025-10-05&customer=%00',
    'rows?from=2025-10-04&to=2025-10-05&cursor=first_last',
  ])('returns 400 for %s', async (path, { allocator }) => {
    expect((await allocator.get(`/reports/loads/${path}`)).status).toBe(400);
  });
});

test("shift history lists only the caller's shifts, newest first", async ({
  driver,
  otherDriver,
  company,
  deliver,
}) => {
  await deliver({ docketNo: 'NQ1' });
  await startShift(driver, company, { vehicle: company.otherVehicle });

  expect((await driver.get('/shift-history')).body.rows).toMatchObject([
    { rego: 'XN08RG', endAt: null, loads: [] },
    { rego: 'XQ41TR', loads: [{ docketNo: 'NQ1', lines: [{ quantity: 20 }] }] },
  ]);
  expect((await otherDriver.get('/shift-history')).body).toEqual({ rows: [], nextCursor: null });
});

describe('a driver whose job was reassigned', () => {
  test('can read it and its photos after delivering it', async ({
    allocator,
    driver,
    company,
    shift,
  }) => {
    const job = await createJob(allocator, company);
    requireSuccess(await editJob(allocator, job, { driverId: company.otherDriver.id }));
    const proof = await buildProof(driver, 'pod');
    await advanceJob(driver, job, shift, 'complete', { complete: { proofs: [proof] } });

    expect((await driver.get(`/jobs/${job.id}`)).status).toBe(200);
    expect((await driver.get(proof.photoUrls[0])).status).toBe(200);
  });

  test('cannot read it without having delivered it', async ({
    allocator,
    driver,
    company,
    shift,
  }) => {
    const job = await createJob(allocator, company);
    await advanceJob(driver, job, shift, 'depart');
    requireSuccess(await editJob(allocator, job, { driverId: company.otherDriver.id }));

    expect((await driver.get(`/jobs/${job.id}`)).status).toBe(404);
  });
});
