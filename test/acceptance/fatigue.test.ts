import { screen } from '@testing-library/react-native';
import { formatTime } from '@/utils/dateFormat';
import { setUpWorkedShift } from '../support/fatigueSetup';
import { launchApp } from '../support/testApp';
import { getRecords } from '../support/testRuntime';

test('acceptance check 12: Depart after 12 h of work is blocked with a rest notice', async () => {
  const { company, job, getShiftInstant } = await setUpWorkedShift(12, 'load');
  const app = await launchApp(company.driver);
  app.device.setOffline(true);

  await app.tap('Depart');

  expect(await screen.findByText('You must rest before you drive')).toBeOnTheScreen();
  // The trailing window lifts as much later as the test has run past the limit.
  const expectedTimes = [0, 1, 2, 3, 4].map((minutes) =>
    formatTime(getShiftInstant(24 + minutes / 60), company.timeZone),
  );
  expect(
    screen.getByText(new RegExp(`^You can work again at (${expectedTimes.join('|')})`)),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Correct my hours/ })).toBeOnTheScreen();
  expect(getRecords(app.session).jobs[job.id].status).toBe('loaded');
});

test('5 h 15 min of work without a rest warns, and does not block Depart', async () => {
  const { company } = await setUpWorkedShift(5.25, 'load');
  const app = await launchApp(company.driver);
  expect(await screen.findByText("Stop for 15 min as soon as it's safe.")).toBeOnTheScreen();

  await app.tap('Depart');
  expect(await screen.findByRole('button', { name: 'Arrive' })).toBeOnTheScreen();
});
