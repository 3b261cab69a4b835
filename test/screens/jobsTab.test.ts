import { screen, waitFor } from '@testing-library/react-native';
import { buildProof, createJob } from '@/server/test/support/apiActions';
import { launchApp } from '../support/testApp';
import { saveRecord, setUpJob } from '../support/testCompany';
import { getRecords } from '../support/testRuntime';

const SEARCH_LABEL = 'Job, docket, customer, rego, driver';
const url = '/allocator/jobs';

test('finds the docket of a job that is too old to be on the phone', async () => {
  const { company, job } = await setUpJob({
    plan: { serviceDate: '2025-03-10' },
    lastStepKind: 'complete',
    buildCaptures: async (_job, driver) => ({
      load: { proofs: [await buildProof(driver, 'docket')] },
    }),
  });
  await saveRecord(company, 'jobs', { updatedAt: '2025-03-10T00:00:00Z' }, job.id);
  const app = await launchApp(company.allocator, { url });
  await screen.findByText('No jobs on these dates');

  await app.fill(SEARCH_LABEL, 'nq-48213');

  expect(await screen.findByText(/docket NQ48213/)).toBeOnTheScreen();
  expect(getRecords(app.session).jobs).toEqual({});
});

test('shows a job that is created while the tab is open, if it passes the filter', async () => {
  const { company, allocator } = await setUpJob();
  const app = await launchApp(company.allocator, { url });
  await app.tap('Unassigned');
  await screen.findByText('No matching jobs');

  await createJob(allocator, company, { driverId: null });

  expect(await screen.findByText(/J-1002/)).toBeOnTheScreen();
  expect(screen.queryByText(/J-1001/)).not.toBeOnTheScreen();
});

test('searches the jobs on the phone when offline, and says so', async () => {
  const { company, allocator } = await setUpJob();
  await createJob(allocator, company, { customer: 'Metro Paving' });
  const app = await launchApp(company.allocator, { url });
  app.device.setOffline(true);

  await app.fill(SEARCH_LABEL, 'metro');

  await screen.findByText('Searching only the jobs on this phone');
  await waitFor(() => expect(screen.queryByText(/J-1001/)).not.toBeOnTheScreen());
  expect(screen.getByText(/J-1002/)).toBeOnTheScreen();
});

test('adds a job on the future day that is shown', async () => {
  const { company } = await setUpJob();
  const app = await launchApp(company.allocator, { url });
  await app.tap('Dates: Today');
  await app.tap(/^From/);
  await app.fill('Choose a date', '2090-06-12');
  await app.tap('Close');

  await app.tap('Add a job');

  expect(await screen.findByLabelText('Day: Mon 12 Jun 2090')).toBeOnTheScreen();
});
