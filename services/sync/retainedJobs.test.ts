import { editJob } from '@/server/test/support/apiActions';
import { dropRequest } from '@/test/support/networkFaults';
import { queueStep } from '@/test/support/sessionActions';
import { setUpJob } from '@/test/support/testCompany';
import {
  getOutboxItems,
  getRecords,
  restartRuntime,
  startSignedInRuntime,
} from '@/test/support/testRuntime';

test('a reassigned job keeps its acknowledged steps while a later step is queued', async () => {
  const { company, allocator, job } = await setUpJob();
  const context = await startSignedInRuntime(company.driver);
  const { device } = context;
  device.setOffline(true);
  for (const kind of ['start', 'arrive_pickup']) await queueStep(context.session, job.id, kind);
  await editJob(allocator, job, { driverId: company.otherDriver.id });
  const lastItem = getOutboxItems(context.session).at(-1);
  device.network.intercept = (config, send) =>
    config.url.endsWith(lastItem.id) ? dropRequest(config) : send();

  device.setOffline(false);
  await context.session.syncNow();
  const { session } = await restartRuntime(context);

  expect(getOutboxItems(session)).toMatchObject([{ id: lastItem.id }]);
  expect(getRecords(session).jobs[job.id]).toMatchObject({ driverId: null, status: 'at_pickup' });
});
