import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { advanceJob, createJob, getJob, getWorkingSet, startShift } from './support/apiActions.ts';
import { test } from './support/fixtures.ts';

const getHoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();

function sendRestStart(client, shift, eventId = randomUUID()) {
  const body = { shiftId: shift.id, kind: 'rest_start', at: getHoursAgo(0) };
  return client.put(`/fatigue-events/${eventId}`, body);
}

function sendCorrection(client, shift, entry, reason = 'Flat battery') {
  return client.post('/fatigue-corrections', {
    id: randomUUID(),
    restStartId: randomUUID(),
    shiftId: shift.id,
    entry,
    reason,
    correctedAt: getHoursAgo(0),
  });
}

async function listEvents(client, kind) {
  return (await getWorkingSet(client)).fatigueEvents
    .filter((event) => event.kind === kind)
    .sort((first, second) => first.at.localeCompare(second.at));
}

describe('logging a rest', () => {
  test('stores a replayed event once', async ({ driver, allocator, shift }) => {
    const eventId = randomUUID();
    await sendRestStart(driver, shift, eventId);
    await sendRestStart(driver, shift, eventId);
    expect(await listEvents(allocator, 'rest_start')).toMatchObject([{ id: eventId }]);
  });

  test('accepts a late event for a closed shift', async ({ driver, company, shift }) => {
    await startShift(driver, company);
    expect((await sendRestStart(driver, shift)).status).toBe(200);
  });

  test("refuses another driver's shift", async ({ otherDriver, shift }) => {
    expect((await sendRestStart(otherDriver, shift)).body.code).toBe('prestart_required');
  });
});

describe('correcting the log', () => {
  test('closes a shift that was left open', async ({ driver, company }) => {
    const shift = await startShift(driver, company, { startAt: getHoursAgo(24) });
    const at = getHoursAgo(14);
    const { body } = await sendCorrection(driver, shift, { kind: 'work_end', at });
    expect(body.records.shifts).toMatchObject([{ status: 'closed', endAt: at }]);
  });

  test('keeps the original work_end beside the corrected one', async ({ driver, company }) => {
    const shift = await startShift(driver, company, { startAt: getHoursAgo(24) });
    const nextShift = await startShift(driver, company);
    const at = getHoursAgo(14);
    await sendCorrection(driver, shift, { kind: 'work_end', at });
    expect(await listEvents(driver, 'work_end')).toMatchObject([
      { at, correctionReason: 'Flat battery' },
      { at: nextShift.startAt, correctionReason: null },
    ]);
  });

  test.for([
    ['a blank reason', { kind: 'work_end', at: getHoursAgo(1) }, ' '],
    ['a rest under 15 min', { kind: 'rest', at: getHoursAgo(1), endAt: getHoursAgo(0.9) }],
    ['a time before the shift', { kind: 'work_end', at: getHoursAgo(9) }],
    ['a malformed time', { kind: 'rest', at: 'noon', endAt: getHoursAgo(1) }],
  ])('returns 400 for %s', async ([, entry, reason], { driver, company }) => {
    const shift = await startShift(driver, company, { startAt: getHoursAgo(8) });
    expect((await sendCorrection(driver, shift, entry, reason)).status).toBe(400);
  });

  test("refuses another driver's shift", async ({ otherDriver, shift }) => {
    const entry = { kind: 'work_end', at: getHoursAgo(0) };
    expect((await sendCorrection(otherDriver, shift, entry)).body.code).toBe('prestart_required');
  });
});

describe('a Depart 13 h into a shift', () => {
  test('is stored and raises a fatigue_breach alert', async ({ driver, allocator, company }) => {
    const shift = await startShift(driver, company, { startAt: getHoursAgo(13) });
    const job = await createJob(allocator, company);
    await advanceJob(driver, job, shift, 'depart');
    expect((await getJob(allocator, job)).status).toBe('enroute_drop');
    expect((await getWorkingSet(allocator)).alerts).toMatchObject([
      {
        kind: 'fatigue_breach',
        jobId: job.id,
        detail: expect.stringMatching(/until \d+:\d\d [ap]m on /),
      },
    ]);
  });

  test('raises no alert once a forgotten rest is added', async ({ driver, allocator, company }) => {
    const shift = await startShift(driver, company, { startAt: getHoursAgo(13) });
    await sendCorrection(driver, shift, {
      kind: 'rest',
      at: getHoursAgo(8),
      endAt: getHoursAgo(6),
    });
    await advanceJob(driver, await createJob(allocator, company), shift, 'depart');
    expect((await getWorkingSet(allocator)).alerts).toEqual([]);
  });
});
