import { describe, expect } from 'vitest';
import { matchRecord } from '../src/db/companyRecords.ts';
import { users } from '../src/db/schema/index.ts';
import { runCompanyTransaction } from '../src/modules/sync/changeLog.ts';
import { issueLink } from './support/accountActions.ts';
import { signInClient } from './support/apiClient.ts';
import { waitForBlockedPid } from './support/databaseLocks.ts';
import { test } from './support/fixtures.ts';
import { connectLive } from './support/liveClient.ts';

const NEW_PASSWORD = 'new-password';

function changePassword(client, currentPassword) {
  return client.post('/auth/password/change', { currentPassword, newPassword: NEW_PASSWORD });
}

describe('POST /auth/password/verify', () => {
  test('accepts the correct password', async ({ driver, company }) => {
    const { password } = company.driver;
    expect((await driver.post('/auth/password/verify', { password })).status).toBe(204);
  });

  test('returns 403 for an incorrect password, so the app does not refresh', async ({ driver }) => {
    const response = await driver.post('/auth/password/verify', { password: 'incorrect' });
    expect(response).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
  });
});

describe('POST /auth/password/change', () => {
  test('replaces the password', async ({ anonymous, driver, company }) => {
    const { email, password } = company.driver;
    await changePassword(driver, password);
    expect((await anonymous.post('/auth/login', { email, password })).status).toBe(401);
    expect((await anonymous.post('/auth/login', { email, password: NEW_PASSWORD })).status).toBe(
      200,
    );
  });

  test('requires the current password', async ({ driver }) => {
    expect((await changePassword(driver, 'incorrect')).body.code).toBe('wrong_password');
  });

  test('ends only the other sessions', async ({ server, driver, company }) => {
    const otherSession = await signInClient(server.url, company.driver);
    const live = await connectLive(server.url, otherSession);
    await changePassword(driver, company.driver.password);
    expect((await live.closed).reason).toBe('invalid_token');
    expect((await otherSession.get('/sync')).status).toBe(401);
    expect((await driver.get('/sync')).status).toBe(200);
  });

  test('expires an unused reset link', async ({ anonymous, admin, driver, company }) => {
    const { token } = await issueLink(admin, driver.user.id);
    await changePassword(driver, company.driver.password);
    expect((await anonymous.post('/auth/invite/preview', { token })).body.code).toBe(
      'link_expired',
    );
  });
});

describe('a request whose password is reset while it runs', () => {
  /** Commits a new hash once `sendRequest` has verified the old one and waits for the lock. */
  async function resetPasswordDuring(sendRequest, { db }, company) {
    let response;
    await runCompanyTransaction(db, company.id, async (transaction) => {
      await transaction.db
        .update(users)
        .set({ passwordHash: 'reset' })
        .where(matchRecord(users, company.id, company.driver.id));
      response = sendRequest();
      await waitForBlockedPid(transaction.db);
    });
    return response;
  }

  test('cannot sign in', async ({ server, anonymous, company }) => {
    const { email, password } = company.driver;
    const signIn = () => anonymous.post('/auth/login', { email, password });
    const response = await resetPasswordDuring(signIn, server, company);
    expect(response.body.code).toBe('invalid_credentials');
  });

  test('cannot change the password', async ({ server, driver, company }) => {
    const change = () => changePassword(driver, company.driver.password);
    const response = await resetPasswordDuring(change, server, company);
    expect(response.body.code).toBe('wrong_password');
  });
});
