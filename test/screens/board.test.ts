import { screen } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '@/server/src/domain/time';
import { createJob } from '@/server/test/support/apiActions';
import { reportProblem } from '@/server/test/support/messageActions';
import { addDays } from '@/utils/dateFormat';
import { generateId } from '@/utils/ids';
import { createFakeMaps } from '../support/fakes/maps';
import { setUpWorkedShift } from '../support/fatigueSetup';
import { getShownJobNumbers } from '../support/runScreens';
import { queueStep } from '../support/sessionActions';
import { launchApp } from '../support/testApp';
import { saveRecord, setUpCompany, setUpJob } from '../support/testCompany';
import { createTestDevice } from '../support/testDevice';
import { startSignedInRuntime } from '../support/testRuntime';

const EXPECTED_COORDINATES = '-33.80000, 151.10000';

function sendPosition(driver, overrides = {}) {
  const position = { lat: -33.8, lng: 151.1, at: new Date().toISOString(), ...overrides };
  return driver.post('/positions', { positions: [position] });
}

/** Opens the Board of a company with one driver on the way to a pickup. */
async function launchBoard(mapOptions) {
  const fixtures = await setUpJob({ lastStepKind: 'start' });
  await sendPosition(fixtures.driver);
  const device = createTestDevice({ maps: createFakeMaps(mapOptions) });
  const app = await launchApp(fixtures.company.allocator, { device });
  await screen.findByText('XQ41TR · to North Quarry');
  return { ...fixtures, app };
}

describe('drivers', () => {
  test("shows each driver's status, progress and rest time", async () => {
    await launchBoard();
    for (const text of ['Live', 'To pickup', 'Not signed on', /^0 of 1 load · rest in 5 h/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText('On shift: 1')).toBeOnTheScreen();
  });

  test('counts a wait while it runs', async () => {
    const { app, company, job } = await launchBoard();
    const { session } = await startSignedInRuntime(company.driver);
    await queueStep(session, job.id, 'arrive_pickup');
    await screen.findByLabelText('Waiting: 1');
    app.device.advanceClock(12 * MS_PER_MINUTE);
    expect(await screen.findByText('Waiting 12 min')).toBeOnTheScreen();
  });

  test('shows no signal when the positions stop', async () => {
    const { app } = await launchBoard();
    app.device.advanceClock(18.2 * MS_PER_MINUTE);
    expect(await screen.findByText('No signal')).toBeOnTheScreen();
    expect(screen.getByText(/^1[89] min ago$/)).toBeOnTheScreen();
  });

  test("does not report a driver's signal as lost while the allocator is offline", async () => {
    const { app } = await launchBoard();
    app.device.setOffline(true);
    await screen.findByText('The map needs a connection');
    app.device.advanceClock(18.2 * MS_PER_MINUTE);
    await screen.findAllByText(/min ago$/);
    expect(screen.getByText('To pickup')).toBeOnTheScreen();
  });

  test('flags a driver until their breakdown alert is resolved', async () => {
    const { company, driver } = await launchBoard();
    const alertId = generateId();
    await reportProblem(driver, { id: alertId, reason: 'breakdown' });
    expect(await screen.findByText('Problem')).toBeOnTheScreen();
    await saveRecord(company, 'alerts', { resolvedAt: new Date().toISOString() }, alertId);
    expect(await screen.findByText('To pickup')).toBeOnTheScreen();
  });

  test('flags a driver who is blocked by a fatigue limit', async () => {
    const { company } = await setUpWorkedShift(13);
    await launchApp(company.allocator);
    expect(await screen.findByText('Must rest')).toBeOnTheScreen();
  });

  test('lists an archived driver only while they hold jobs', async () => {
    const { company, allocator } = await setUpCompany();
    await createJob(allocator, company);
    for (const { id } of [company.driver, company.otherDriver]) {
      await saveRecord(company, 'users', { archivedAt: new Date().toISOString() }, id);
    }
    await launchApp(company.allocator);
    expect(await screen.findByText('No longer driving')).toBeOnTheScreen();
    expect(screen.queryByText('Driver Two')).toBeNull();
  });

  test('finds a driver by rego', async () => {
    const { app } = await launchBoard();
    await app.tap('Search drivers');
    await app.fill('Search by driver or rego', 'xq 41');
    expect(screen.getByText('Driver One')).toBeOnTheScreen();
    expect(screen.queryByText('Driver Two')).toBeNull();
  });
});

describe('days', () => {
  test("tomorrow's run has only tomorrow's jobs", async () => {
    const { app, company, allocator, job } = await launchBoard();
    await createJob(allocator, company, { serviceDate: addDays(job.serviceDate, 1) });
    await app.tap('Tomorrow');
    await screen.findByText('Tomorrow · 1 load planned');
    await app.tap(/Driver One/);
    await screen.findByText('To do');
    expect(getShownJobNumbers()).toEqual([1002]);
  });

  test('a past day is refused with a notice', async () => {
    const { app, job } = await launchBoard();
    await app.tap('Choose a day');
    await app.fill('Choose a date', addDays(job.serviceDate, -3));
    expect(await screen.findByText('That day has passed')).toBeOnTheScreen();
  });
});

describe('coordinate list', () => {
  test('replaces the map when the app has no API key', async () => {
    const { app } = await launchBoard({ hasApiKey: false });
    await app.tap('Map');
    expect(await screen.findByText(EXPECTED_COORDINATES)).toBeOnTheScreen();
  });

  test('replaces the map until the connection returns', async () => {
    const { app } = await launchBoard();
    app.device.setOffline(true);
    expect(await screen.findByText(EXPECTED_COORDINATES)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Map' })).toBeOnTheScreen();
    app.device.setOffline(false);
    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });

  test('replaces a map whose tiles time out, and Map tries again', async () => {
    const { app } = await launchBoard({ loadsTiles: false });
    await screen.findByText("The map didn't load. Tap Map to try again.");
    expect(screen.getByText(EXPECTED_COORDINATES)).toBeOnTheScreen();
    await app.tap('Map');
    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });

  test('shows a correct position that follows one dated next year', async () => {
    const { app, driver } = await launchBoard();
    await app.tap('List');
    await sendPosition(driver, { lat: -20, at: `${new Date().getFullYear() + 1}-06-01T00:00:00Z` });
    await sendPosition(driver, { lat: -33.9 });
    expect(await screen.findByText('-33.90000, 151.10000')).toBeOnTheScreen();
  });
});
