import { setTimeout as sleep } from 'node:timers/promises';
import * as fc from 'fast-check';
import { applyJobStep } from '@/server/src/domain/jobSteps';
import { getWorkingSet } from '@/server/test/support/apiActions';
import { applyRecordUpdates, createEmptyRecords, listRecordUpdates } from '@/services/sync/records';
import { installFakeTimers } from '@/test/support/networkFaults';
import { getRecords } from '@/test/support/testRuntime';
import { runCommand } from './commands';
import { drainOutboxes, waitForAssertion } from './recovery';
import { scheduleArbitrary } from './schedules';
import { relaunchClient, startSimulation, stopSimulation } from './simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 10);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TEST_TIMEOUT_MS = 60_000 + RUN_COUNT * 10_000;

/** The only valid refusal is of an allocator's change to a job that started or finished meanwhile. */
function expectOnlyValidRefusals({ refusedItems }) {
  const invalidRefusals = refusedItems.filter(
    ({ clientName, code }) => clientName !== 'allocator' || code !== 'invalid_job_state',
  );
  expect(invalidRefusals).toEqual([]);
}

function listSortedIds(records) {
  return records.map(({ id }) => id).sort();
}

function expectCapturesStoredOnce({ queued }, { jobs, fatigueEvents, messages }) {
  const steps = jobs.flatMap((job) => job.steps);
  const captures = [
    ...steps,
    ...jobs.flatMap((job) => job.massRecords),
    ...fatigueEvents.filter(({ kind }) => kind !== 'work_start'),
    ...messages,
  ];
  expect(listSortedIds(captures)).toEqual([...queued.captureIds].sort());
}

function expectPlansStored({ queued, refusedItems }, { jobs }) {
  expect(listSortedIds(jobs)).toEqual([...queued.jobIds].sort());
  const acceptedEdits = queued.edits.filter(
    (edit) => !refusedItems.some(({ id }) => id === edit.id),
  );
  for (const job of jobs) {
    expect(job.notes).toBe(acceptedEdits.findLast(({ jobId }) => jobId === job.id)?.notes ?? '');
  }
}

function expectMonotonicStatuses({ regressions }, { jobs }) {
  expect(regressions).toEqual([]);
  for (const job of jobs.filter(({ cancelledAt }) => !cancelledAt)) {
    expect(job.status).toBe(
      job.steps.reduce(applyJobStep, { status: 'planned', steps: [] }).status,
    );
  }
}

/** The order of a driver's cached fatigue events depends on the order in which they arrived. */
function normaliseRecords({ fatigueEventsByDriverId, ...records }) {
  const events = Object.values(fatigueEventsByDriverId).flat();
  events.sort((first, second) => first.id.localeCompare(second.id));
  return { ...records, fatigueEvents: events };
}

/** Compares once after recovery, and again after an offline restart to cover what was persisted. */
async function expectClientEqualsServer(simulation, client) {
  const updates = listRecordUpdates(await getWorkingSet(client.api));
  const expectedRecords = normaliseRecords(applyRecordUpdates(createEmptyRecords(), updates));
  const expectEqualRecords = () =>
    expect(normaliseRecords(getRecords(client.session))).toEqual(expectedRecords);
  await waitForAssertion(simulation, expectEqualRecords);

  client.appProcess.kill();
  client.device.setOffline(true);
  await relaunchClient(client);
  expectEqualRecords();
}

async function verifySchedule({ commands, faultNamesByClient }) {
  const simulation = await startSimulation(faultNamesByClient);
  try {
    for (const command of commands) {
      await runCommand(simulation, command);
      await sleep(command.delayMs);
    }
    await drainOutboxes(simulation);
    await simulation.observeServer();
    expectOnlyValidRefusals(simulation);
    for (const client of simulation.clients) await expectClientEqualsServer(simulation, client);

    const { api } = simulation.clients.find(({ name }) => name === 'allocator');
    const serverRecords = await getWorkingSet(api);
    expectCapturesStoredOnce(simulation, serverRecords);
    expectPlansStored(simulation, serverRecords);
    expectMonotonicStatuses(simulation, serverRecords);
    for (const url of simulation.queued.mediaUrls) expect((await api.get(url)).status).toBe(200);
  } finally {
    stopSimulation(simulation);
  }
}

test(
  `loses, repeats and reverts nothing in ${RUN_COUNT} fault schedules from seed ${SEED}`,
  async () => {
    installFakeTimers();
    // The seed fixes the schedules but not the timing of real I/O, so shrinking is unreliable.
    await fc.assert(fc.asyncProperty(scheduleArbitrary, verifySchedule), {
      numRuns: RUN_COUNT,
      seed: SEED,
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  TEST_TIMEOUT_MS,
);
