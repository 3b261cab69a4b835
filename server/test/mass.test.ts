import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { checklistTemplates, vehicles } from '../src/db/schema/index.ts';
import { getMassLimits } from '../src/domain/mass.ts';
import { advanceJob, createJob, getJob, getWorkingSet } from './support/apiActions.ts';
import { test as baseTest } from './support/fixtures.ts';

const test = baseTest.extend({
  job: async ({ allocator, company }, provide) =>
    provide(await createJob(allocator, company, { requires: { mass: true } })),
  sendMass: ({ driver, company, shift, job }, provide) =>
    provide(({ client = driver, id = randomUUID(), ...overrides } = {}) =>
      client.put(`/jobs/${job.id}/mass-records/${id}`, {
        shiftId: shift.id,
        grossKg: 42_500,
        axleKg: [],
        limits: getMassLimits(company.vehicle),
        recordedAt: new Date().toISOString(),
        ...overrides,
      }),
    ),
  /** Departs, and returns the details of the high-priority over_mass alerts. */
  sendDepart: ({ driver, allocator, shift, job }, provide) =>
    provide(async () => {
      await advanceJob(driver, job, shift, 'depart');
      return (await getWorkingSet(allocator)).alerts
        .filter(({ kind, priority }) => kind === 'over_mass' && priority === 'high')
        .map(({ detail }) => detail);
    }),
});

describe('recording mass', () => {
  test('stores a replay once, with its limits', async ({ allocator, company, job, sendMass }) => {
    const id = randomUUID();
    await sendMass({ id });
    await sendMass({ id });
    expect((await getJob(allocator, job)).massRecords).toMatchObject([
      { id, vehicleId: company.vehicle.id, overLimit: false, limits: { grossKg: 42_500 } },
    ]);
  });

  test('raises an alert that names each overload', async ({ allocator, job, sendMass }) => {
    await sendMass({ grossKg: 42_920, axleKg: [6000, 16_920, 20_000] });
    expect((await getWorkingSet(allocator)).alerts).toMatchObject([
      {
        kind: 'over_mass',
        jobId: job.id,
        detail: 'Gross is 420 kg over · Drive group is 420 kg over',
      },
    ]);
  });

  test.for([{ axleKg: [6000] }, { grossKg: 0 }, { grossKg: 42.5 }])(
    'returns 400 for %j',
    async (overrides, { sendMass }) => {
      expect((await sendMass(overrides)).status).toBe(400);
    },
  );

  test('returns 404 to a driver who never had the job', async ({ otherDriver, sendMass }) => {
    expect((await sendMass({ client: otherDriver })).status).toBe(404);
  });
});

describe('a Depart that reaches the server', () => {
  test('raises an alert without a record', async ({ sendDepart }) => {
    expect(await sendDepart()).toEqual(['Departed without weighing']);
  });

  test('raises an alert when the latest record is over', async ({ sendMass, sendDepart }) => {
    await sendMass({ grossKg: 42_501 });
    expect(await sendDepart()).toEqual(['Departed over the mass limit']);
  });

  test('raises no alert after a legal reweighing', async ({ sendMass, sendDepart }) => {
    await sendMass({ grossKg: 42_501 });
    await sendMass();
    expect(await sendDepart()).toEqual([]);
  });

  test('raises an alert without the CML checklist', async ({
    server: { db },
    company,
    sendMass,
    sendDepart,
  }) => {
    await db.update(vehicles).set({ cmlEnrolled: true }).where(eq(vehicles.id, company.vehicle.id));
    await db
      .insert(checklistTemplates)
      .values({ ...company.restraintTemplate, id: randomUUID(), type: 'cml' });
    await sendMass();
    expect(await sendDepart()).toEqual(['Departed without the concessional mass checklist']);
  });
});
