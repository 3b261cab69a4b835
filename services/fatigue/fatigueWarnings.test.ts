import { randomUUID } from 'node:crypto';
import { MS_PER_MINUTE } from '@/server/src/domain/time';
import { setUpWorkedShift } from '@/test/support/fatigueSetup';
import { startSignedInRuntime } from '@/test/support/testRuntime';

function listScheduledWarnings({ services }) {
  return services.notifications.store
    .getState()
    .posted.filter(({ id }) => id.startsWith('fatigue.'))
    .map(({ title, date }) => [title, date.toISOString()]);
}

test('schedules a notification 30 min before, 15 min before and at the limit', async () => {
  const { company, getShiftInstant } = await setUpWorkedShift(1);
  const { device } = await startSignedInRuntime(company.driver);
  expect(listScheduledWarnings(device)).toEqual([
    ['Rest due in 30 min', getShiftInstant(4.75)],
    ['Rest due in 15 min', getShiftInstant(5)],
    ['Rest due now', getShiftInstant(5.25)],
  ]);
});

test('cancels the notifications when a rest starts offline', async () => {
  const { company, shift } = await setUpWorkedShift(1);
  const { device, session } = await startSignedInRuntime(company.driver);
  device.setOffline(true);
  await session.outbox.enqueue('restEvent', {
    id: randomUUID(),
    shiftId: shift.id,
    kind: 'rest_start',
    at: new Date().toISOString(),
  });
  expect(listScheduledWarnings(device)).toEqual([]);
});

test('speaks each warning once, on a sync in the background', async () => {
  const { company } = await setUpWorkedShift(4.5);
  const { device, session } = await startSignedInRuntime(company.driver);
  device.services.lifecycle.setForeground(false);
  for (let syncCount = 0; syncCount < 12; syncCount++) {
    device.advanceClock(5 * MS_PER_MINUTE);
    await session.syncNow();
  }
  expect(device.services.speech.speak.mock.calls.flat()).toEqual([
    expect.stringMatching(/^Rest is due in (29|30) minutes/),
    expect.stringMatching(/^Rest is due in (14|15) minutes/),
    'Rest is due now. Stop as soon as it is safe.',
  ]);
});
