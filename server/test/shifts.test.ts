import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { isVehicleOutOfService } from '../src/domain/vehicles.ts';
import { buildChecklist, getWorkingSet, startShift } from './support/apiActions.ts';
import { test } from './support/fixtures.ts';

function failPrestart(driver, company) {
  const checklist = buildChecklist(company.prestartTemplate, ['false']);
  return driver.post('/checklist-results', {
    ...checklist,
    vehicleId: company.vehicle.id,
    shiftId: null,
    jobId: null,
  });
}

function sendShiftStart(driver, company, values) {
  const prestart = buildChecklist(company.prestartTemplate, values);
  return driver.put(`/shifts/${randomUUID()}`, { vehicleId: company.vehicle.id, prestart });
}

function sendShiftEnd(client, shift) {
  return client.put(`/shifts/${shift.id}/end`, {
    mutationId: randomUUID(),
    endAt: new Date().toISOString(),
  });
}

describe('starting a shift', () => {
  test('logs work_start at the start of the pre-start', async ({ driver, company }) => {
    const startAt = new Date(Date.now() - 300_000).toISOString();
    await startShift(driver, company, { startAt });
    expect((await getWorkingSet(driver)).fatigueEvents).toMatchObject([
      { kind: 'work_start', at: startAt },
    ]);
  });

  test('refuses a failed pre-start', async ({ driver, company }) => {
    expect((await sendShiftStart(driver, company, ['false'])).body.code).toBe('prestart_required');
  });

  test('raises a low-priority alert for a failed non-critical item', async ({
    driver,
    allocator,
    company,
  }) => {
    await sendShiftStart(driver, company, ['true', 'false']);
    expect((await getWorkingSet(allocator)).alerts).toMatchObject([
      { kind: 'failed_checklist', priority: 'low' },
    ]);
  });

  test("closes the driver's older shift", async ({ driver, company, shift }) => {
    await startShift(driver, company);
    const { shifts } = await getWorkingSet(driver);
    expect(shifts.find(({ id }) => id === shift.id).status).toBe('closed');
  });

  test('stores a shift on an out-of-service vehicle with an alert', async ({
    driver,
    otherDriver,
    allocator,
    company,
  }) => {
    await failPrestart(otherDriver, company);
    await startShift(driver, company);
    const { alerts } = await getWorkingSet(allocator);
    expect(alerts.map(({ detail }) => detail)).toContain(
      'Started a shift in XQ41TR, which is out of service',
    );
  });
});

describe('a failed pre-start', () => {
  test('takes the vehicle out of service', async ({ driver, company }) => {
    const { body } = await failPrestart(driver, company);
    expect(isVehicleOutOfService(body.records.vehicles[0])).toBe(true);
  });

  test('returns the vehicle to service when its alert is resolved', async ({
    driver,
    allocator,
    company,
  }) => {
    await failPrestart(driver, company);
    const [alert] = (await getWorkingSet(allocator)).alerts;
    const { body } = await allocator.put(`/alerts/${alert.id}/resolution`, {
      mutationId: randomUUID(),
      note: 'Air line replaced',
    });
    expect(isVehicleOutOfService(body.records.vehicles[0])).toBe(false);
  });
});

describe('ending a shift', () => {
  test('lets an allocator close a forgotten shift', async ({ allocator, shift }) => {
    expect((await sendShiftEnd(allocator, shift)).body.records.shifts).toMatchObject([
      { status: 'closed' },
    ]);
  });

  test("returns 404 for another driver's shift", async ({ otherDriver, shift }) => {
    expect((await sendShiftEnd(otherDriver, shift)).status).toBe(404);
  });
});
