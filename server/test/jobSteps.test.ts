import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  advanceJob,
  buildChecklist,
  buildProof,
  buildQuantities,
  createJob,
  editJob,
  getJob,
  getWorkingSet,
  sendStep,
  startShift,
} from './support/apiActions.ts';
import { test } from './support/fixtures.ts';

describe('step order', () => {
  test('completes a job after its six steps', async ({ allocator, driver, company, shift }) => {
    const job = await createJob(allocator, company);
    await advanceJob(driver, job, shift, 'complete');
    expect((await getJob(allocator, job)).status).toBe('completed');
  });

  test('stores concurrent replays of a step once', async ({
    allocator,
    driver,
    company,
    shift,
  }) => {
    const job = await createJob(allocator, company);
    const id = randomUUID();
    const responses = await Promise.all(
      [1, 2, 3].map(() => sendStep(driver, job, shift, 'start', { id })),
    );
    expect(responses.map(({ body }) => body.records.jobs[0].steps.length)).toEqual([1, 1, 1]);
  });

  test.for(['start', 'depart'])(
    'refuses %s at status at_pickup',
    async (kind, { allocator, driver, company, shift }) => {
      const job = await createJob(allocator, company);
      await advanceJob(driver, job, shift, 'arrive_pickup');
      expect((await sendStep(driver, job, shift, kind)).body.code).toBe('step_out_of_order');
    },
  );

  test('refuses a step without a passed pre-start', async ({ allocator, driver, company }) => {
    const job = await createJob(allocator, company);
    expect((await sendStep(driver, job, { id: randomUUID() }, 'start')).body.code).toBe(
      'prestart_required',
    );
  });

  test('returns 404 to a driver who never had the job', async ({
    allocator,
    otherDriver,
    company,
  }) => {
    const job = await createJob(allocator, company);
    const shift = await startShift(otherDriver, company);
    expect((await sendStep(otherDriver, job, shift, 'start')).status).toBe(404);
  });
});

describe('captures', () => {
  test('refuses a required quantity of 0', async ({ allocator, driver, company, shift }) => {
    const job = await createJob(allocator, company, { requires: { quantities: true } });
    await advanceJob(driver, job, shift, 'arrive_pickup');
    const response = await sendStep(driver, job, shift, 'load', {
      quantities: buildQuantities(job, 0),
    });
    expect(response.body.code).toBe('step_incomplete');
  });

  test('refuses a load whose required checklist failed', async ({
    allocator,
    driver,
    company,
    shift,
  }) => {
    const { restraintTemplate } = company;
    const job = await createJob(allocator, company, {
      requires: { checklistTemplateIds: [restraintTemplate.id] },
    });
    await advanceJob(driver, job, shift, 'arrive_pickup');
    const checklists = [buildChecklist(restraintTemplate, ['false'])];
    expect((await sendStep(driver, job, shift, 'load', { checklists })).body.code).toBe(
      'step_incomplete',
    );
  });

  test('normalises the docket number', async ({ allocator, driver, company, shift }) => {
    const job = await createJob(allocator, company, { requires: { docket: true } });
    const proofs = [await buildProof(driver, 'docket', { docketNo: 'ab-12' })];
    await advanceJob(driver, job, shift, 'load', { load: { proofs } });
    expect((await getJob(allocator, job)).steps[2].proofs[0].docketNo).toBe('AB12');
  });

  test("refuses another user's upload", async ({
    allocator,
    driver,
    otherDriver,
    company,
    shift,
  }) => {
    const job = await createJob(allocator, company);
    await advanceJob(driver, job, shift, 'arrive_pickup');
    const proofs = [await buildProof(otherDriver, 'docket')];
    expect((await sendStep(driver, job, shift, 'load', { proofs })).body.code).toBe(
      'media_missing',
    );
  });
});

describe('alerts', () => {
  test('flags a variance above 2%', async ({ allocator, driver, company, shift }) => {
    const job = await createJob(allocator, company, { requires: { quantities: true } });
    await advanceJob(driver, job, shift, 'complete', {
      load: { quantities: buildQuantities(job, 20) },
      complete: { quantities: buildQuantities(job, 19, { varianceReason: 'Spillage' }) },
    });
    expect((await getWorkingSet(allocator)).alerts).toMatchObject([
      { kind: 'quantity_variance', detail: 'Road base 1 t short (5.0%): Spillage' },
    ]);
  });

  test('flags a change to a unit that does not convert', async ({
    allocator,
    driver,
    company,
    shift,
  }) => {
    const job = await createJob(allocator, company, { requires: { quantities: true } });
    await advanceJob(driver, job, shift, 'load', {
      load: { quantities: buildQuantities(job, 12, { unit: 'm3' }) },
    });
    expect((await getWorkingSet(allocator)).alerts).toMatchObject([{ kind: 'unit_change' }]);
  });

  test('flags a docket number reused at one location', async ({
    allocator,
    driver,
    company,
    shift,
  }) => {
    for (const job of [await createJob(allocator, company), await createJob(allocator, company)]) {
      await advanceJob(driver, job, shift, 'load', {
        load: { proofs: [await buildProof(driver, 'docket')] },
      });
    }
    expect((await getWorkingSet(allocator)).alerts).toMatchObject([{ kind: 'duplicate_docket' }]);
  });

  test('flags a step that misses a requirement added since its jobVersion', async ({
    allocator,
    driver,
    company,
    shift,
  }) => {
    const job = await createJob(allocator, company);
    await editJob(allocator, job, { requires: { ...job.requires, pod: true } });
    await advanceJob(driver, job, shift, 'complete');
    expect((await getWorkingSet(allocator)).alerts).toMatchObject([{ kind: 'sync_conflict' }]);
  });

  test('raises one alert for all steps on a reassigned job', async ({
    allocator,
    driver,
    company,
    shift,
  }) => {
    const job = await createJob(allocator, company);
    await editJob(allocator, job, { driverId: company.otherDriver.id });
    await advanceJob(driver, job, shift, 'complete');
    expect((await getWorkingSet(allocator)).alerts).toMatchObject([
      { kind: 'sync_conflict', driverId: company.driver.id },
    ]);
  });
});
