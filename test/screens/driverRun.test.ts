import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createJob } from '@/server/test/support/apiActions';
import { launchApp } from '../support/testApp';
import { setUpJob } from '../support/testCompany';

/** A virtualised list renders only its first 10 rows until it knows its size. */
function emitListLayout() {
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  fireEvent(scrollView, 'contentSizeChange', 390, 1600);
}

test('lists the next 10 jobs, and the rest on request', async () => {
  const { company, allocator } = await setUpJob();
  for (let index = 0; index < 12; index++) await createJob(allocator, company);
  const app = await launchApp(company.driver);
  expect(await screen.findAllByText('North Quarry → Harbour Link')).toHaveLength(10);

  await app.tap('Show 2 more');
  emitListLayout();
  await waitFor(() => expect(screen.getAllByText('North Quarry → Harbour Link')).toHaveLength(12));
});

test("shows the current job's notes", async () => {
  const { company } = await setUpJob({ plan: { notes: 'Power lines over the east pad' } });
  await launchApp(company.driver);
  expect(await screen.findByText('Power lines over the east pad')).toBeOnTheScreen();
});

test('removes the New badge from a job started on the run', async () => {
  const { company } = await setUpJob();
  const app = await launchApp(company.driver);
  await screen.findByText('New');
  await app.tap('Start job');
  await screen.findByText('To pickup');
  expect(screen.queryByText('New')).toBeNull();
});

test('gives one haptic for a step', async () => {
  const { company } = await setUpJob({ lastStepKind: 'start' });
  const app = await launchApp(company.driver);
  await app.tap('Arrive');
  await screen.findByText('At pickup');
  expect(app.device.services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

test('opens the receipt of a completed job after End shift', async () => {
  const { company, driver, shift } = await setUpJob({ lastStepKind: 'complete' });
  const endAt = new Date().toISOString();
  await driver.put(`/shifts/${shift.id}/end`, { mutationId: randomUUID(), endAt });
  const app = await launchApp(company.driver, { url: '/driver/run' });
  await app.tap(/North Quarry → Harbour Link/);
  expect(await screen.findByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
});
