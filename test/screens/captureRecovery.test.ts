import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { editJob, getJob } from '@/server/test/support/apiActions';
import { listCaptureDrafts } from '@/services/jobs/captureDrafts';
import { openCaptureForm, waitForStep } from '../support/captureActions';
import { buildErrorResponse, passRequest } from '../support/networkFaults';
import { launchApp } from '../support/testApp';
import { setUpJob } from '../support/testCompany';
import { waitUntilSynced } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

/** Submits a Load of 19.5 t that the server refuses once, and opens the sync screen. */
async function submitRefusedLoad() {
  const context = await openCaptureForm('Load', { quantities: true });
  const { app } = context;
  app.device.network.intercept = (config, send) =>
    config.url.includes('/steps/') ? buildErrorResponse(config, 422, 'step_incomplete') : send();
  await app.fill('Road base quantity', '19.5');
  await app.tap('Confirm load');
  await app.tap('1 record not accepted');
  app.device.network.intercept = passRequest;
  return context;
}

function closeShift({ allocator, shift }) {
  const body = { mutationId: randomUUID(), endAt: new Date().toISOString() };
  return allocator.put(`/shifts/${shift.id}/end`, body);
}

test('reaches the draft of a reassigned job from the sync screen', async () => {
  const { app, company, ...context } = await openCaptureForm('Load', { quantities: true });
  await app.fill('Road base quantity', '19.5');
  await editJob(context.allocator, context.job, { driverId: company.otherDriver.id });
  await screen.findByText('This job was taken off your run');

  const restartedApp = await app.restart('/sync');
  await restartedApp.tap('Continue');
  await restartedApp.tap('Confirm load');

  expect((await waitForStep(context, 'load')).quantities).toMatchObject([{ quantity: 19.5 }]);
});

test('sends a refused step again after it is fixed in its form', async () => {
  const { app, ...context } = await openCaptureForm('Load', { quantities: true });
  app.device.network.intercept = (config, send) =>
    send(
      config.url.includes('/steps/') && {
        data: config.data.replace('"quantity":19.5', '"quantity":0'),
      },
    );
  await app.fill('Road base quantity', '19.5');
  await app.tap('Confirm load');

  await app.tap('1 record not accepted');
  await app.tap('Fix');
  await screen.findByDisplayValue('19.5');
  await app.fill('Road base quantity', '21');
  await app.tap('Confirm load');
  await waitUntilSynced(app.session);

  expect((await waitForStep(context, 'load')).quantities).toMatchObject([{ quantity: 21 }]);
});

test('fixes a refused step after its shift has ended, without a new pre-start', async () => {
  const { app, ...context } = await submitRefusedLoad();
  await closeShift(context);
  await app.session.syncNow();

  await app.tap('Fix');
  await app.fill('Road base quantity', '21');
  await app.tap('Confirm load');

  expect(await waitForStep(context, 'load')).toMatchObject({
    shiftId: context.shift.id,
    quantities: [{ quantity: 21 }],
  });
  await waitUntil(() => app.getPathname() === '/sync');
});

test('removes the draft of an abandoned fix once Retry succeeds', async () => {
  const { app } = await submitRefusedLoad();
  const listDrafts = () => listCaptureDrafts(app.session.drafts.store.getState());
  await app.tap('Fix');
  await app.fill('Road base quantity', '21');
  await waitUntil(() => listDrafts().length === 1);
  await app.tap('Back');

  await app.tap('Retry');

  await screen.findByText('Everything is synced');
  expect(listDrafts()).toEqual([]);
});

test('stores a step that was queued offline while the allocator closed the shift', async () => {
  const { app, ...context } = await openCaptureForm('Unload', {});
  app.device.setOffline(true);
  await app.tap('Complete');
  await screen.findByText('Job completed');
  await closeShift(context);

  app.device.setOffline(false);
  await waitUntilSynced(app.session);

  expect((await getJob(context.allocator, context.job)).status).toBe('completed');
});

test('offers no second Load for a job that is already loaded', async () => {
  const { company, job } = await setUpJob({ lastStepKind: 'load' });
  await launchApp(company.driver, { url: `/driver/jobs/${job.id}/load` });
  await screen.findByText('Already recorded');
  expect(screen.queryByRole('button', { name: 'Confirm load' })).toBeNull();
});
