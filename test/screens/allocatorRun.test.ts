import { act, fireEvent, screen } from '@testing-library/react-native';
import { JOB_STEP_KINDS } from '@/server/src/domain/jobSteps';
import {
  advanceJob,
  buildProof,
  createJob,
  getJob,
  getWorkingSet,
  startShift,
} from '@/server/test/support/apiActions';
import { getRunJobNumbers } from '@/server/test/support/runActions';
import { setUpWorkedShift } from '../support/fatigueSetup';
import { getShownJobNumbers, launchAllocatorRun, setUpRun } from '../support/runScreens';
import { queueStep } from '../support/sessionActions';
import { launchApp } from '../support/testApp';
import { setUpCompany, signInThroughApi } from '../support/testCompany';
import { getOutboxItems, getRecords, waitUntilSynced } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

/** Jest has no layout to drag across, so the list's own events are raised instead. */
async function emitListEvent(name, event) {
  await act(async () => fireEvent(screen.getByText('To do · drag to reorder'), name, event));
}

async function finishJob(session, jobId) {
  const recordedCount = getRecords(session).jobs[jobId].steps.length;
  for (const kind of JOB_STEP_KINDS.slice(recordedCount)) await queueStep(session, jobId, kind);
}

async function launchRun(jobCount) {
  const fixtures = await setUpRun(jobCount);
  const app = await launchAllocatorRun(fixtures.company);
  await waitUntil(() => getShownJobNumbers().length === jobCount);
  return { ...fixtures, app };
}

describe('navigation', () => {
  test.each([
    ['Message Driver One', 'No messages yet'],
    ['Add job', 'Create job'],
  ])('"%s" opens its screen', async (label, expectedText) => {
    const { app } = await launchRun(1);
    await app.tap(label);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Open job', 'Timeline'],
    ['Edit', 'Save changes'],
    ['Duplicate', 'Copy of J-1001'],
  ])('the job action "%s" opens its screen', async (label, expectedText) => {
    const { app } = await launchRun(1);
    await app.tap(/J-1001/);
    await app.tap(label);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a completed job opens Proof review', async () => {
    const { app, driver, shift, jobs } = await launchRun(1);
    await advanceJob(driver, jobs[0], shift, 'complete');
    await app.tap(/[ap]m · 20 t Road base/);
    expect(await screen.findByText('Share PDF')).toBeOnTheScreen();
  });
});

describe('reordering', () => {
  test('a job that arrives by socket during a drag appears once, after the drop', async () => {
    const { app, company, allocator } = await launchRun(3);

    await emitListEvent('dragStart', { index: 2 });
    const newJob = await createJob(allocator, company);
    await waitUntil(() => getRecords(app.session).jobs[newJob.id]);
    await emitListEvent('dragEnd', { from: 2, to: 0 });
    expect(getShownJobNumbers()).toEqual([1001, 1002, 1003]);
    await emitListEvent('reorder', { from: 2, to: 0 });

    await screen.findByText(/J-1004/);
    await waitUntilSynced(app.session);
    expect(getShownJobNumbers()).toEqual([1003, 1001, 1002, 1004]);
    expect(await getRunJobNumbers(allocator, company.driver.id)).toEqual([1003, 1001, 1002, 1004]);
  });

  test('a drop is saved when the list never calls onReorder', async () => {
    const { app, company, allocator } = await launchRun(2);

    await emitListEvent('dragStart', { index: 1 });
    await emitListEvent('dragEnd', { from: 1, to: 0 });

    await screen.findAllByText('Not seen yet');
    await waitUntilSynced(app.session);
    expect(await getRunJobNumbers(allocator, company.driver.id)).toEqual([1002, 1001]);
  });

  test('an offline move is one pending write that marks the moved jobs and keeps their version', async () => {
    const { app, jobs } = await launchRun(3);
    app.device.setOffline(true);

    await app.tap(/J-1002/);
    await app.tap('Move down');

    expect(await screen.findAllByText('Not seen yet')).toHaveLength(2);
    expect(getShownJobNumbers()).toEqual([1001, 1003, 1002]);
    expect(getOutboxItems(app.session)).toHaveLength(1);
    expect(getRecords(app.session).jobs[jobs[1].id].version).toBe(1);
  });
});

describe('removing a job', () => {
  test('a planned job is cancelled after confirmation', async () => {
    const { app, allocator, jobs } = await launchRun(1);

    await app.tap(/J-1001/);
    await app.tap('Cancel job');
    await screen.findByText('Cancel this job?');
    await app.tap('Cancel job');

    await screen.findByText('No jobs on this run');
    await waitUntilSynced(app.session);
    expect((await getJob(allocator, jobs[0])).status).toBe('cancelled');
  });

  test('an offline cancellation is shown as refused when the driver has started the job', async () => {
    const { app, driver, shift, jobs } = await launchRun(1);
    app.device.setOffline(true);
    await app.tap(/J-1001/);
    await app.tap('Cancel job');
    await screen.findByText('Cancel this job?');
    await app.tap('Cancel job');

    await advanceJob(driver, jobs[0], shift, 'start');
    app.device.setOffline(false);

    expect(await screen.findByText('1 record not accepted')).toBeOnTheScreen();
    expect(await screen.findByText('To pickup')).toBeOnTheScreen();
  });

  test('a started job is withdrawn only with a reason', async () => {
    const { app, allocator, driver, shift, jobs } = await launchRun(1);
    await advanceJob(driver, jobs[0], shift, 'start');

    for (const name of [/J-1001/, 'Withdraw', 'Withdraw job']) await app.tap(name);
    expect(await screen.findByText('Say why the job is being withdrawn')).toBeOnTheScreen();
    await app.fill('Reason', 'Site closed');
    await app.tap('Withdraw job');

    await screen.findByText('No jobs on this run');
    await waitUntilSynced(app.session);
    expect((await getJob(allocator, jobs[0])).withdrawalReason).toBe('Site closed');
  });
});

describe('moving jobs', () => {
  test('an unassigned job is given to a driver from the Board', async () => {
    const { company, allocator } = await setUpCompany();
    await createJob(allocator, company, { driverId: null });
    const app = await launchApp(company.allocator);

    for (const name of ['Unassigned: 1', 'Assign jobs', 'Choose a driver']) await app.tap(name);
    expect(await screen.findByText('Tick the jobs to move')).toBeOnTheScreen();
    for (const name of ['All unassigned jobs', 'Choose a driver', /Driver Two/])
      await app.tap(name);

    await screen.findByText('Every job has a driver');
    await waitUntilSynced(app.session);
    expect(await getRunJobNumbers(allocator, company.otherDriver.id)).toEqual([1001]);
  });

  test('the driver list flags a driver who is blocked by a fatigue limit', async () => {
    const { company, allocator } = await setUpWorkedShift(13);
    await createJob(allocator, company, { driverId: null });
    const app = await launchApp(company.allocator, { url: '/allocator/runs/unassigned' });

    for (const name of [/J-1002/, 'Assign']) await app.tap(name);

    expect(await screen.findByText('Must rest')).toBeOnTheScreen();
  });

  test("a loaded truck's job and the rest of its run move to another driver, who finishes them", async () => {
    const { company, allocator, driver, shift, jobs } = await setUpRun(1, {
      requires: { docket: true },
    });
    const nextJob = await createJob(allocator, company);
    const docket = await buildProof(driver, 'docket');
    await advanceJob(driver, jobs[0], shift, 'load', { load: { proofs: [docket] } });
    await startShift(await signInThroughApi(company.otherDriver), company, {
      vehicle: company.otherVehicle,
    });

    const allocatorApp = await launchAllocatorRun(company);
    for (const name of ['Move jobs', 'The rest of the run', 'Choose a driver', /Driver Two/]) {
      await allocatorApp.tap(name);
    }
    await screen.findByText('No jobs on this run');
    await waitUntilSynced(allocatorApp.session);
    screen.unmount();

    const driverApp = await launchApp(company.otherDriver);
    await screen.findByText(/Job 1 · J-1001/);
    for (const job of [jobs[0], nextJob]) await finishJob(driverApp.session, job.id);
    await waitUntilSynced(driverApp.session);

    const deliveredJob = await getJob(allocator, jobs[0]);
    expect(deliveredJob.steps[2]).toMatchObject({ driverId: company.driver.id, proofs: [docket] });
    expect(deliveredJob.steps[5]).toMatchObject({
      driverId: company.otherDriver.id,
      kind: 'complete',
    });
    expect((await getJob(allocator, nextJob)).status).toBe('completed');
    expect((await getWorkingSet(allocator)).alerts).toEqual([]);
    expect(await screen.findByText('Your run is done')).toBeOnTheScreen();
  });
});
