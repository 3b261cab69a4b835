import { getWorkingSet } from '@/server/test/support/apiActions';
import { getOutboxItems, restartRuntime } from '@/test/support/testRuntime';
import { setUpOfflineShift } from './offlineShift';

function summariseJob({ status, steps, massRecords, waitEvents }) {
  return {
    status,
    proofKinds: steps.flatMap((step) => step.proofs).map((proof) => proof.kind),
    massRecordCount: massRecords.length,
    waitMinutes: waitEvents.map((wait) => wait.minutes),
  };
}

test('drains a 12-hour offline shift after a restart', async () => {
  const context = await setUpOfflineShift();
  const { session, device } = await restartRuntime(context);

  device.setOffline(false);
  await session.syncNow();

  expect(getOutboxItems(session)).toEqual([]);
  expect(await device.services.documentFiles.listFileNames(`${session.userId}/media`)).toEqual([]);
  const { jobs, shifts, fatigueEvents } = await getWorkingSet(context.allocator);
  expect(jobs.map(summariseJob)).toEqual(
    Array(9).fill({
      status: 'completed',
      proofKinds: ['docket', 'pop', 'pod'],
      massRecordCount: 1,
      waitMinutes: [24, 12],
    }),
  );
  expect(shifts).toMatchObject([{ status: 'closed' }]);
  expect(fatigueEvents).toHaveLength(6);
});
