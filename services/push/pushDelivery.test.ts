import { PUSH_SCRIPTS } from '@/dev/push/pushScripts';
import { createScriptedPushGateway } from '@/dev/push/scriptedPushGateway';
import { MS_PER_HOUR } from '@/server/src/domain/time';
import { createJob, editJob, startShift } from '@/server/test/support/apiActions';
import { reportProblem, sendMessage } from '@/server/test/support/messageActions';
import { queuePod } from '@/test/support/sessionActions';
import { saveRecord, setUpCompany, setUpJob } from '@/test/support/testCompany';
import { createTestDevice } from '@/test/support/testDevice';
import { restartRuntime, startSignedInRuntime, waitUntilSynced } from '@/test/support/testRuntime';

/** Syncs, then returns the shown notifications; rest reminders are scheduled, so they have a date. */
async function syncAndListNotifications({ session }) {
  await session.syncNow();
  return session.services.notifications.store.getState().posted.filter(({ date }) => !date);
}

test('announces nothing old at the first sync, a restart or a new working set', async () => {
  const { company, allocator } = await setUpCompany();
  await createJob(allocator, company);
  await sendMessage(allocator, company.driver, 'Use gate 4');
  const phone = await startSignedInRuntime(company.driver);
  phone.device.advanceClock(25 * MS_PER_HOUR);
  expect(await syncAndListNotifications(await restartRuntime(phone))).toEqual([]);
  expect(phone.device.services.speech.speak).not.toHaveBeenCalled();
});

test.each([
  [true, [['Message from Allocator One. Use gate 4']]],
  [false, []],
])('announces a new message with voiceOn %s', async (voiceOn, expectedSpeech) => {
  const { company, allocator } = await setUpCompany();
  await saveRecord(company, 'users', { voiceOn }, company.driver.id);
  const phone = await startSignedInRuntime(company.driver);
  await sendMessage(allocator, company.driver, 'Use gate 4');
  expect(await syncAndListNotifications(phone)).toMatchObject([
    { title: 'Allocator One', body: 'Use gate 4', href: '/driver/messages' },
  ]);
  expect(phone.device.services.speech.speak.mock.calls).toEqual(expectedSpeech);
});

test('announces a job that is added, changed and taken away', async () => {
  const { company, allocator } = await setUpCompany();
  const phone = await startSignedInRuntime(company.driver);
  const job = await createJob(allocator, company);
  expect(await syncAndListNotifications(phone)).toMatchObject([{ title: 'New job J-1001' }]);
  await editJob(allocator, job, { notes: 'Tip in bay 5' });
  expect(await syncAndListNotifications(phone)).toMatchObject([{ body: 'Notes: Tip in bay 5' }]);
  await editJob(allocator, job, { driverId: company.otherDriver.id }, { baseVersion: 2 });
  expect(await syncAndListNotifications(phone)).toMatchObject([
    { title: 'J-1001 is off your run', href: '/driver/run' },
  ]);
});

test('announces several new jobs once', async () => {
  const { company, allocator } = await setUpCompany();
  const phone = await startSignedInRuntime(company.driver);
  phone.runtime.sessions.close();
  for (let index = 0; index < 3; index++) await createJob(allocator, company);
  expect(await syncAndListNotifications(await restartRuntime(phone))).toMatchObject([
    { title: 'Your run has changed', body: '3 jobs added' },
  ]);
});

test("does not announce the driver's own completion", async () => {
  const { company, job } = await setUpJob({ lastStepKind: 'arrive_drop' });
  const phone = await startSignedInRuntime(company.driver);
  await queuePod(phone.session, job.id);
  await waitUntilSynced(phone.session);
  expect(await syncAndListNotifications(phone)).toEqual([]);
});

test('announces only urgent alerts to an allocator', async () => {
  const { company, allocator, driver } = await setUpCompany();
  const phone = await startSignedInRuntime(company.admin);
  await createJob(allocator, company);
  await reportProblem(driver, { reason: 'running_late' });
  await reportProblem(driver, { reason: 'breakdown' });
  expect(await syncAndListNotifications(phone)).toMatchObject([
    { title: 'Problem reported · Driver One', body: 'Breakdown' },
  ]);
});

test('asks for permission when a shift starts, not at sign-in', async () => {
  const { company, driver } = await setUpCompany();
  const device = createTestDevice();
  const requestPermission = jest.spyOn(device.services.notifications, 'requestPermission');
  const { session } = await startSignedInRuntime(company.driver, device);
  expect(requestPermission).not.toHaveBeenCalled();
  await startShift(driver, company);
  await session.syncNow();
  expect(requestPermission).toHaveBeenCalled();
});

test("shows a scripted gateway's messages for the signed-in user", async () => {
  const { company } = await setUpCompany();
  const gateway = createScriptedPushGateway();
  const device = createTestDevice({ createPushGateway: () => gateway });
  const phone = await startSignedInRuntime(company.driver, device);
  const [ownMessage, otherMessage] = Object.values(PUSH_SCRIPTS.driver);
  gateway.send(company.driver.id, ownMessage);
  gateway.send(company.otherDriver.id, otherMessage);
  expect(await syncAndListNotifications(phone)).toMatchObject([ownMessage]);
});
