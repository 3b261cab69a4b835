import { screen } from '@testing-library/react-native';
import { buildChecklist, getWorkingSet, uploadPhoto } from '@/server/test/support/apiActions';
import { requireSuccess } from '@/server/test/support/apiClient';
import { reportProblem } from '@/server/test/support/messageActions';
import { launchApp } from '../support/testApp';
import { saveRecord, setUpCompany, setUpJob } from '../support/testCompany';
import { getOutboxItems, waitUntilSynced } from '../support/testRuntime';

const INBOX_OPTIONS = { url: '/allocator/alerts' };

test('sends a problem reported offline, with its job and photo', async () => {
  const { company, allocator, job } = await setUpJob();
  const app = await launchApp(company.driver, { url: `/driver/problem?jobId=${job.id}` });
  app.device.setOffline(true);
  await screen.findByText("You're offline");
  await app.tap('Breakdown');
  await app.fill('Note', 'Flat tyre');
  await app.takePhoto('Take a photo');
  await app.tap('Send report');
  await screen.findByText('Report saved, not sent yet');

  app.device.setOffline(false);
  await waitUntilSynced(app.session);
  expect((await getWorkingSet(allocator)).alerts).toMatchObject([
    {
      detail: 'Breakdown: Flat tyre',
      jobId: job.id,
      vehicleId: company.vehicle.id,
      photoUrls: [expect.any(String)],
    },
  ]);
});

test('requires a reason, and a note for "Something else"', async () => {
  const { company } = await setUpCompany();
  const app = await launchApp(company.driver, { url: '/driver/problem' });
  await app.tap('Send report');
  await screen.findByText('Choose what happened');
  await app.tap('Something else');
  await app.tap('Send report');
  await screen.findByText('Say what happened');
  expect(getOutboxItems(app.session)).toEqual([]);
});

test('lists an urgent alert above a newer one', async () => {
  const { company, driver } = await setUpCompany();
  await reportProblem(driver, { reason: 'breakdown' });
  await reportProblem(driver, { reason: 'running_late' });
  await launchApp(company.allocator, INBOX_OPTIONS);
  const details = await screen.findAllByText(/^(Breakdown|Running late)$/);
  expect(details.map((detail) => detail.props.children)).toEqual(['Breakdown', 'Running late']);
});

test("shows an alert's photo, its old job and the way to the driver's thread", async () => {
  const { company, driver, job } = await setUpJob({ lastStepKind: 'complete' });
  await reportProblem(driver, { jobId: job.id, photoUrls: [await uploadPhoto(driver)] });
  await saveRecord(company, 'jobs', { updatedAt: '2020-01-01T00:00:00Z' }, job.id);
  const app = await launchApp(company.allocator, INBOX_OPTIONS);
  await app.tap(/Problem reported/);
  await screen.findByLabelText('Photo 1');
  await screen.findByText('J-1001 · North Quarry → Harbour Link');
  await app.tap('Message Driver One');
  await screen.findByText('No messages yet');
  expect(app.getPathname()).toBe(`/allocator/messages/${company.driver.id}`);
});

test("opens the driver's run from a breakdown alert", async () => {
  const { company, driver } = await setUpJob({ lastStepKind: 'load' });
  await reportProblem(driver, { reason: 'breakdown' });
  const app = await launchApp(company.allocator, INBOX_OPTIONS);
  await app.tap(/Problem reported/);
  await screen.findByText('1 job to do');
  await app.tap('Open the run');
  await screen.findByText('Move jobs');
  expect(app.getPathname()).toBe(`/allocator/runs/${company.driver.id}`);
});

test('returns a vehicle to service only with a note', async () => {
  const { company, driver } = await setUpCompany();
  const prestart = buildChecklist(company.prestartTemplate, ['false']);
  const vehicleId = company.vehicle.id;
  requireSuccess(
    await driver.post('/checklist-results', { ...prestart, vehicleId, shiftId: null, jobId: null }),
  );
  const app = await launchApp(company.allocator, INBOX_OPTIONS);
  await app.tap(/Failed checklist/);
  await app.tap('Return XQ41TR to service');
  await screen.findByText('Say what was done about it');
  await app.fill('What was done', 'Brake line replaced');
  await app.tap('Return XQ41TR to service');
  await screen.findByText('No open alerts');
  await waitUntilSynced(app.session);
  const { vehicles } = await getWorkingSet(driver);
  expect(vehicles.find(({ id }) => id === vehicleId).faults).toEqual([]);
});
