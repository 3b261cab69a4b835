import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { companies, users } from '../src/db/schema/index.ts';
import { createJob, sendStep } from './support/apiActions.ts';
import { createApiClient } from './support/apiClient.ts';
import { test } from './support/fixtures.ts';
import { connectLive } from './support/liveClient.ts';

function updateCompany(server, company, values) {
  return server.db.update(companies).set(values).where(eq(companies.id, company.id));
}

describe('POST /auth/login', () => {
  test('returns the user and the licence status', async ({ anonymous, company }) => {
    const { body } = await anonymous.post('/auth/login', company.driver);
    expect(body).toMatchObject({
      licenceStatus: 'active',
      user: { id: company.driver.id, role: 'driver' },
    });
  });

  test('omits the password hash', async ({ driver }) => {
    expect(driver.user).not.toHaveProperty('passwordHash');
  });

  test('ignores letter case and surrounding spaces in the email', async ({
    anonymous,
    company,
  }) => {
    const email = ` ${company.driver.email.toUpperCase()} `;
    expect((await anonymous.post('/auth/login', { ...company.driver, email })).status).toBe(200);
  });

  test.for([{ password: 'incorrect' }, { email: 'unknown@example.com' }])(
    'returns invalid_credentials for %j',
    async (override, { anonymous, company }) => {
      const response = await anonymous.post('/auth/login', { ...company.driver, ...override });
      expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    },
  );

  test('returns 400 without a body', async ({ anonymous }) => {
    expect((await anonymous.post('/auth/login')).status).toBe(400);
  });
});

describe('sessions', () => {
  test('refuses an expired access token', async ({ server, driver }) => {
    server.clock.advanceMinutes(16);
    expect((await driver.get('/sync')).status).toBe(401);
  });

  test('refreshes an expired access token', async ({ server, anonymous, driver }) => {
    server.clock.advanceMinutes(16);
    const { body } = await anonymous.post('/auth/refresh', { refreshToken: driver.refreshToken });
    expect((await createApiClient(server.url, body.accessToken).get('/sync')).status).toBe(200);
  });

  test('accepts a refresh token again after a lost response', async ({ anonymous, driver }) => {
    const body = { refreshToken: driver.refreshToken };
    await anonymous.post('/auth/refresh', body);
    expect((await anonymous.post('/auth/refresh', body)).status).toBe(200);
  });

  test('refuses the access token after sign-out', async ({ driver }) => {
    await driver.post('/auth/logout', { refreshToken: driver.refreshToken });
    expect((await driver.get('/sync')).status).toBe(401);
  });

  test('closes the socket at sign-out', async ({ server, driver }) => {
    const live = await connectLive(server.url, driver);
    await driver.post('/auth/logout', { refreshToken: driver.refreshToken });
    expect((await live.closed).reason).toBe('invalid_token');
  });

  test('refuses the refresh token of an archived user', async ({ server, driver }) => {
    await server.db
      .update(users)
      .set({ archivedAt: new Date().toISOString() })
      .where(eq(users.id, driver.user.id));
    expect((await driver.post('/auth/refresh', { refreshToken: driver.refreshToken })).status).toBe(
      401,
    );
  });
});

describe('licence', () => {
  test('reports an expired licence as suspended', async ({ server, anonymous, company }) => {
    await updateCompany(server, company, { licenceExpiry: '2020-01-01' });
    expect((await anonymous.post('/auth/login', company.driver)).body.licenceStatus).toBe(
      'suspended',
    );
  });

  test('refuses reads while suspended', async ({ server, company, driver }) => {
    await updateCompany(server, company, { licenceStatus: 'suspended' });
    expect((await driver.get('/sync')).body.code).toBe('licence_suspended');
  });

  test('accepts captures while suspended', async ({
    server,
    company,
    allocator,
    driver,
    shift,
  }) => {
    const job = await createJob(allocator, company);
    await updateCompany(server, company, { licenceStatus: 'suspended' });
    expect((await sendStep(driver, job, shift, 'start')).status).toBe(200);
  });
});
