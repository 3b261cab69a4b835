import { screen } from '@testing-library/react-native';
import { getWorkingSet } from '@/server/test/support/apiActions';
import { launchApp } from '../support/testApp';
import { setUpJob } from '../support/testCompany';
import { waitUntilSynced } from '../support/testRuntime';

test('acceptance check 9: Repeat last job opens a draft B → A with the same load lines', async () => {
  const { company, allocator, job } = await setUpJob({ lastStepKind: 'complete' });
  const app = await launchApp(company.driver);

  await app.tap('Repeat last job');
  expect(await screen.findByLabelText('Pickup: Harbour Link')).toBeOnTheScreen();
  expect(screen.getByLabelText('Drop: North Quarry')).toBeOnTheScreen();
  expect(screen.getByLabelText('Product')).toHaveDisplayValue('Road base');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('20');
  expect((await getWorkingSet(allocator)).jobs).toHaveLength(1);

  await app.tap('Add to my run');
  await screen.findByText('Load added to your run');
  await waitUntilSynced(app.session);
  expect((await getWorkingSet(allocator)).jobs.find(({ id }) => id !== job.id)).toMatchObject({
    source: 'driver',
    status: 'planned',
    originId: job.destinationId,
    destinationId: job.originId,
    loadLines: job.loadLines,
    copiedFromJobId: job.id,
    steps: [],
  });
});
