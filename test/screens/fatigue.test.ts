import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/server/src/domain/time';
import { getJob, getWorkingSet } from '@/server/test/support/apiActions';
import { parseInZone } from '@/utils/dateFormat';
import { setUpWorkedShift } from '../support/fatigueSetup';
import { launchApp } from '../support/testApp';
import { saveRecord, setUpCompany } from '../support/testCompany';
import { getRecords, waitUntilSynced } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const FATIGUE_TAB = { url: '/driver/fatigue' };

const formatLocal = (instant, format) => parseInZone(instant, 'Australia/Sydney').toFormat(format);

async function pickDay(app, instant) {
  await app.tap(/^Day/);
  await app.fill('Choose a date', formatLocal(instant, 'yyyy-MM-dd'));
}

async function pickTime(app, label, instant) {
  await app.tap(label);
  await app.fill('Choose a time', formatLocal(instant, 'HH:mm'));
}

test('shows all six totals and the work diary statement', async () => {
  const { company } = await setUpWorkedShift(3);
  const app = await launchApp(company.driver, FATIGUE_TAB);
  await app.tap('All limits');
  expect(screen.getAllByText(/^[23]:\d\d of /)).toHaveLength(6);
  expect(screen.getByText(/not an approved electronic work diary/)).toBeOnTheScreen();
});

test('a rest logged offline reaches the server', async () => {
  const { company, allocator } = await setUpWorkedShift(3);
  const app = await launchApp(company.driver, FATIGUE_TAB);
  app.device.setOffline(true);

  await app.tap('Start rest');
  await screen.findByText('Resting');
  app.device.advanceClock(16 * MS_PER_MINUTE);
  await screen.findByText('Rest complete');
  await app.tap('End rest');
  await screen.findByText('Working');

  app.device.setOffline(false);
  await waitUntilSynced(app.session);
  const { fatigueEvents } = await getWorkingSet(allocator);
  expect(fatigueEvents.map(({ kind }) => kind).sort()).toEqual([
    'rest_end',
    'rest_start',
    'work_start',
  ]);
});

test('Depart during a short rest asks to end it, and says that it would count as work', async () => {
  const { company } = await setUpWorkedShift(5, 'load');
  const app = await launchApp(company.driver);
  await app.tap(/Rest due in 1\d min/);
  await app.tap('Start rest');
  await screen.findByText("You're on a rest");
  await app.tap('Close');

  await app.tap('Depart');
  await app.tap('End rest');
  expect(await screen.findByText(/A rest under 15 min counts as work/)).toBeOnTheScreen();
});

test('a block does not stop Arrive', async () => {
  const { company } = await setUpWorkedShift(13, 'depart');
  const app = await launchApp(company.driver);
  await screen.findByText('Work limit reached');
  await app.tap('Arrive');
  expect(await screen.findByRole('button', { name: 'Unload' })).toBeOnTheScreen();
});

test('adding a forgotten rest offline lifts the block on Start job', async () => {
  const { company, job, getShiftInstant } = await setUpWorkedShift(13);
  const app = await launchApp(company.driver);
  app.device.setOffline(true);

  await app.tap('Start job');
  await app.tap(/Correct my hours/);
  await pickDay(app, getShiftInstant(5));
  await pickTime(app, 'Rest started', getShiftInstant(5));
  await pickTime(app, 'Rest ended', getShiftInstant(7));
  await app.tap('Save correction');
  await screen.findByText("Say why it wasn't logged");
  await app.fill('Reason', 'Flat battery');
  await app.tap('Save correction');
  await app.tap('Close');

  await app.tap('Start job');
  await screen.findByRole('button', { name: 'Arrive' });
  expect(getRecords(app.session).jobs[job.id].status).toBe('enroute_pickup');
});

test('a corrected shift end leaves the original in the log', async () => {
  const { company, driver, shift, getShiftInstant } = await setUpWorkedShift(4);
  const endAt = getShiftInstant(3);
  await driver.put(`/shifts/${shift.id}/end`, { mutationId: randomUUID(), endAt });
  const url = `/driver/fatigue/days/${formatLocal(endAt, 'yyyy-MM-dd')}`;
  const app = await launchApp(company.driver, { url });

  await app.tap('Correct this day');
  await app.tap('Shift end');
  await pickDay(app, getShiftInstant(2));
  await pickTime(app, 'Shift ended', getShiftInstant(2));
  await app.fill('Reason', 'Forgot at the depot');
  await app.tap('Save correction');

  expect(await screen.findByText('Replaced')).toBeOnTheScreen();
  expect(getRecords(app.session).shifts[shift.id].endAt).toBe(getShiftInstant(2));
});

test('End shift totals the open wait, then closes it', async () => {
  const { company, allocator, job } = await setUpWorkedShift(2, 'start');
  const app = await launchApp(company.driver);
  await app.tap('Arrive');
  await screen.findByRole('button', { name: 'Load' });
  app.device.advanceClock(MS_PER_HOUR / 2);

  await app.tap('Fatigue');
  await app.tap('End shift');
  expect(await screen.findByText('30 min')).toBeOnTheScreen();
  await app.tap('End shift now');
  await screen.findByText('Shift ended');

  await waitUntilSynced(app.session);
  expect((await getJob(allocator, job)).waitEvents).toMatchObject([{ minutes: 30 }]);
});

test('the fatigue checklist follows a passed pre-start', async () => {
  const { company, driver } = await setUpCompany();
  await saveRecord(company, 'checklistTemplates', {
    name: 'Fit to drive',
    type: 'fatigue',
    items: [{ id: randomUUID(), prompt: 'Are you rested?', kind: 'bool', critical: true }],
  });
  const app = await launchApp(company.driver);
  await app.tap(/XQ41TR/);
  await app.tap('Yes');
  await screen.findByText('Are the mirrors clean?');
  await app.tap('Yes');

  await app.tap('Continue');
  await screen.findByText('Are you rested?');
  await app.tap('Yes');

  await waitUntil(() => app.getPathname() !== '/driver/shift/prestart');
  await waitUntilSynced(app.session);
  expect((await getWorkingSet(driver)).checklistResults).toContainEqual(
    expect.objectContaining({ type: 'fatigue', result: 'passed' }),
  );
});

test('an allocator closes a forgotten shift at its last activity by default', async () => {
  const { company, driver, shift } = await setUpWorkedShift(20);
  const app = await launchApp(company.allocator, { url: `/allocator/runs/${company.driver.id}` });
  await app.tap('Close shift');
  await app.tap('Close the shift');
  await screen.findByText('Shift closed');
  await waitUntilSynced(app.session);
  expect((await getWorkingSet(driver)).shifts).toMatchObject([{ endAt: shift.startAt }]);
});

test('an allocator closes a shift at the current time', async () => {
  const { company, driver, getShiftInstant } = await setUpWorkedShift(20);
  const app = await launchApp(company.allocator, { url: `/allocator/runs/${company.driver.id}` });
  await app.tap('Close shift');
  await app.tap('Now');
  await app.tap('Close the shift');
  await screen.findByText('Shift closed');
  await waitUntilSynced(app.session);
  const [{ endAt }] = (await getWorkingSet(driver)).shifts;
  expect(Date.parse(endAt)).toBeGreaterThanOrEqual(Date.parse(getShiftInstant(20)));
});

test('the completion screen warns of an overdue rest before Same again', async () => {
  const { company, job } = await setUpWorkedShift(6, 'complete');
  await launchApp(company.driver, { url: `/driver/jobs/${job.id}/completed` });
  expect(await screen.findByText('Rest due now')).toBeOnTheScreen();
});
