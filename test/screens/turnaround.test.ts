import { screen } from '@testing-library/react-native';
import { MS_PER_HOUR } from '@/server/src/domain/time';
import {
  advanceJob,
  buildProof,
  buildQuantities,
  createJob,
  getWorkingSet,
  startShift,
} from '@/server/test/support/apiActions';
import { launchApp } from '../support/testApp';
import { setUpCompany, setUpJob } from '../support/testCompany';
import { getOutboxItems, getRecords, waitUntilSynced } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

/** Counts every press, and the tap on each field that neither autoFocus nor the next key reaches. */
function createTapCounter(app) {
  const tap = jest.spyOn(app, 'tap');
  let focusTapCount = 0;
  return {
    getTapCount: () => tap.mock.calls.length + focusTapCount,
    async fillFields(textsByLabel) {
      let hasNextKey = false;
      for (const [label, text] of Object.entries(textsByLabel)) {
        const { props } = await screen.findByLabelText(label);
        if (!props.autoFocus && !hasNextKey) focusTapCount += 1;
        hasNextKey = props.returnKeyType === 'next' && Boolean(props.onSubmitEditing);
        await app.fill(label, text);
      }
    },
  };
}

async function completeDelivery(app) {
  await app.takePhoto('Take a photo of the load');
  await app.drawSignature();
  await app.tap('Complete');
  await screen.findByText('Job completed');
}

/** Delivers a first load on the phone, and stops on its completion screen. */
async function deliverFirstLoad(requires) {
  const { company, allocator } = await setUpJob({
    plan: { requires: { quantities: true, docket: true, pod: true, ...requires } },
    lastStepKind: 'arrive_drop',
    buildCaptures: async (job, driver) => ({
      load: {
        quantities: buildQuantities(job, 20),
        proofs: [await buildProof(driver, 'docket'), await buildProof(driver, 'pop')],
      },
    }),
  });
  const app = await launchApp(company.driver);
  await app.tap('Unload');
  await app.fill('Received by', 'Site supervisor');
  await completeDelivery(app);
  return { app, allocator };
}

async function getSyncedStatuses(app, allocator) {
  await waitUntilSynced(app.session);
  return (await getWorkingSet(allocator)).jobs.map((job) => job.status);
}

test('takes at most 14 taps from Same again to Complete with quantities, docket and POD', async () => {
  const { app, allocator } = await deliverFirstLoad({});
  const { fillFields, getTapCount } = createTapCounter(app);

  for (const name of ['Same again', 'Arrive', 'Load']) await app.tap(name);
  await fillFields({ 'Road base quantity': '20.4', 'Docket number': 'NQ48214' });
  await app.takePhoto('Take a photo of the docket');
  for (const name of ['Confirm load', 'Depart', 'Arrive', 'Unload']) await app.tap(name);
  await completeDelivery(app);

  expect(getTapCount()).toBeLessThanOrEqual(14);
  expect(await getSyncedStatuses(app, allocator)).toEqual(['completed', 'completed']);
});

test('takes at most 24 taps with POP and mass as well', async () => {
  const { app, allocator } = await deliverFirstLoad({ pop: true, mass: true });
  const { fillFields, getTapCount } = createTapCounter(app);

  for (const name of ['Same again', 'Arrive', 'Load']) await app.tap(name);
  await fillFields({
    'Road base quantity': '20',
    'Docket number': 'NQ48214',
    'Loaded by': 'Loader operator',
  });
  await app.takePhoto('Take a photo of the docket');
  await app.takePhoto('Take a photo of the load');
  await app.drawSignature();
  for (const name of ['Confirm load', 'Depart']) await app.tap(name);
  await fillFields({ 'Steer mass': '6000', 'Drive mass': '14000', 'Trailer mass': '15000' });
  for (const name of ['Save and depart', 'Arrive', 'Unload']) await app.tap(name);
  await completeDelivery(app);

  expect(getTapCount()).toBeLessThanOrEqual(24);
  expect(await getSyncedStatuses(app, allocator)).toEqual(['completed', 'completed']);
});

test('Same again queues one item that copies the plan and no capture', async () => {
  const { company, allocator, job } = await setUpJob({ lastStepKind: 'complete' });
  const app = await launchApp(company.driver, { url: `/driver/jobs/${job.id}/completed` });
  app.device.setOffline(true);

  await app.tap('Same again');
  await screen.findByRole('button', { name: 'Arrive' });
  expect(getOutboxItems(app.session)).toHaveLength(1);

  app.device.setOffline(false);
  await waitUntilSynced(app.session);
  expect((await getWorkingSet(allocator)).jobs.find(({ id }) => id !== job.id)).toMatchObject({
    source: 'driver',
    originId: job.originId,
    destinationId: job.destinationId,
    loadLines: job.loadLines,
    steps: [{ kind: 'start' }],
  });
});

test('Same again creates no job during a fatigue block', async () => {
  const { company, allocator, driver } = await setUpCompany();
  const startAt = new Date(Date.now() - 13 * MS_PER_HOUR).toISOString();
  const shift = await startShift(driver, company, { startAt });
  const job = await createJob(allocator, company);
  await advanceJob(driver, job, shift, 'complete');
  const app = await launchApp(company.driver, { url: `/driver/jobs/${job.id}/completed` });

  await app.tap('Same again');

  await waitUntil(() => app.getPathname().startsWith('/driver/fatigue'));
  expect(Object.keys(getRecords(app.session).jobs)).toEqual([job.id]);
});
