import { screen } from '@testing-library/react-native';
import { createJob, getWorkingSet } from '@/server/test/support/apiActions';
import { launchApp } from '../support/testApp';
import { setUpCompany } from '../support/testCompany';
import { waitUntilSynced } from '../support/testRuntime';

test('acceptance check 1: opening a job without a shift asks for a vehicle and a pre-start', async () => {
  const { company, allocator } = await setUpCompany();
  const job = await createJob(allocator, company);
  const app = await launchApp(company.driver);
  await app.tap('Skip for now');

  await app.tap(/J-1001/);
  expect(await screen.findByText('Pre-start first')).toBeOnTheScreen();
  await app.tap(/XQ41TR/);
  await app.tap('Yes');
  await screen.findByText('Are the mirrors clean?');
  await app.tap('Yes');
  await app.tap('Continue');

  expect(await screen.findByRole('heading', { name: 'J-1001' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe(`/driver/jobs/${job.id}`);
});

test('acceptance check 2: a failed critical item alerts the allocator and keeps jobs locked', async () => {
  const { company, allocator, driver } = await setUpCompany();
  await createJob(allocator, company);
  const app = await launchApp(company.driver);

  await app.tap(/XQ41TR/);
  await app.tap('No');
  await app.tap('Fail and report');
  expect(await screen.findByText('Pre-start failed')).toBeOnTheScreen();

  await app.tap('Back to your run');
  await app.tap(/J-1001/);
  expect(await screen.findByText('Pre-start first')).toBeOnTheScreen();

  await waitUntilSynced(app.session);
  expect((await getWorkingSet(driver)).checklistResults).toMatchObject([{ result: 'failed' }]);
  screen.unmount();
  await launchApp(company.allocator, { url: '/allocator/alerts' });
  expect(await screen.findByText('Pre-start: Do the brakes work?')).toBeOnTheScreen();
});
