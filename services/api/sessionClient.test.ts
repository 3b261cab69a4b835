import {
  buildErrorResponse,
  dropRequest,
  expireAccessToken,
  loseResponse,
} from '@/test/support/networkFaults';
import { saveRecord, setUpCompany } from '@/test/support/testCompany';
import { startSignedInRuntime } from '@/test/support/testRuntime';
import { waitUntil } from '@/test/support/waitUntil';
import { getSyncPage } from './generated/api';

async function setUpDriver() {
  const { company } = await setUpCompany();
  return { company, ...(await startSignedInRuntime(company.driver)) };
}

test('refreshes once when five requests get 401 together', async () => {
  const { session, device } = await setUpDriver();
  device.network.intercept = await expireAccessToken(device);
  await Promise.all([1, 2, 3, 4, 5].map(() => getSyncPage({}, session.api)));
  expect(
    device.network.requests.filter((request) => request === 'POST /auth/refresh'),
  ).toHaveLength(1);
});

test.each([
  ['gets no response', dropRequest],
  ['returns 503', (config) => buildErrorResponse(config, 503, 'unavailable')],
  ['commits and loses its response', loseResponse],
])('stays signed in when the refresh %s', async (_description, injectFault) => {
  const { session, device } = await setUpDriver();
  device.network.intercept = await expireAccessToken(device, injectFault);
  await expect(getSyncPage({}, session.api)).rejects.toThrow();

  device.network.intercept = await expireAccessToken(device);

  await expect(getSyncPage({}, session.api)).resolves.toMatchObject({ isWorkingSet: true });
});

test('signs out when the server refuses the refresh token', async () => {
  const { company, runtime, device } = await setUpDriver();
  await saveRecord(company, 'users', { archivedAt: new Date().toISOString() }, company.driver.id);
  await waitUntil(() => !device.services.secureStore.entries.has('auth.tokens'));
  expect(runtime.sessions.store.getState().session).toBeNull();
});
