import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, inject } from 'vitest';
import { rateLimits } from '../src/db/schema/index.ts';
import { RATE_LIMITS } from '../src/modules/auth/rateLimits.ts';
import { inviteUser } from './support/accountActions.ts';
import { test as baseTest } from './support/fixtures.ts';
import { startTestServer } from './support/testServer.ts';

/** An address in the range reserved for documentation. It is only ever a header value. */
function generateAddress() {
  return `2001:db8::${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}`;
}

function createForwardedClient(server, forwardedFor = generateAddress()) {
  return {
    async post(path, body) {
      const response = await fetch(`${server.url}${path}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
        body: JSON.stringify(body),
      });
      return { status: response.status, headers: response.headers, body: await response.json() };
    },
  };
}

/** Sends the requests one after another, and returns the last response. */
async function repeatRequest(count, sendRequest) {
  for (let index = 1; index < count; index++) await sendRequest();
  return sendRequest();
}

function failSignIn(client, { email }) {
  return client.post('/auth/login', { email, password: 'incorrect' });
}

const test = baseTest.extend({
  /** A second server on the same database, configured as if behind one proxy. */
  proxiedServer: [
    async ({}, provide) => {
      const server = await startTestServer(inject('databaseUrl'), { TRUSTED_PROXY_COUNT: '1' });
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  /** A client with an address that no other test shares. */
  client: ({ proxiedServer }, provide) => provide(createForwardedClient(proxiedServer)),
});

describe('sign-in', () => {
  const limit = RATE_LIMITS.signInByEmailAndAddress;

  test('refuses the correct password after the limit, with Retry-After', async ({
    client,
    company,
  }) => {
    expect((await repeatRequest(limit, () => failSignIn(client, company.driver))).status).toBe(401);
    const response = await client.post('/auth/login', company.driver);
    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(14 * 60);
  });

  test('counts concurrent guesses and every spelling of the email', async ({ client, company }) => {
    const responses = await Promise.all(
      Array.from({ length: 2 * limit }, (_, index) =>
        failSignIn(client, { email: company.driver.email.toUpperCase() + ' '.repeat(index) }),
      ),
    );
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(limit);
  });

  test('starts the count again after a success', async ({ client, company }) => {
    await repeatRequest(limit - 1, () => failSignIn(client, company.driver));
    await client.post('/auth/login', company.driver);
    expect((await failSignIn(client, company.driver)).status).toBe(401);
  });

  test('lets others at the address in however often one user fails', async ({
    client,
    company,
  }) => {
    await repeatRequest(RATE_LIMITS.failureByAddress + 1, () => failSignIn(client, company.driver));
    expect((await client.post('/auth/login', company.otherDriver)).status).toBe(200);
  });

  test('lets the owner in from another address', async ({ proxiedServer, client, company }) => {
    await repeatRequest(RATE_LIMITS.signInByEmail + 1, () => failSignIn(client, company.driver));
    const owner = createForwardedClient(proxiedServer);
    expect((await owner.post('/auth/login', company.driver)).status).toBe(200);
  });

  test('limits guesses spread over many addresses', async ({ proxiedServer, company }) => {
    const response = await repeatRequest(RATE_LIMITS.signInByEmail + 1, () =>
      failSignIn(createForwardedClient(proxiedServer), company.driver),
    );
    expect(response.status).toBe(429);
  });

  test('shares the count between servers', async ({ server, company, onTestFinished }) => {
    const otherServer = await startTestServer(inject('databaseUrl'));
    onTestFinished(otherServer.close);
    await repeatRequest(limit, () => failSignIn(createForwardedClient(server), company.driver));
    expect((await failSignIn(createForwardedClient(otherServer), company.driver)).status).toBe(429);
  });

  test('stores no email or address', async ({ proxiedServer, company }) => {
    const address = generateAddress();
    await failSignIn(createForwardedClient(proxiedServer, address), company.driver);
    const storedText = JSON.stringify(await proxiedServer.db.select().from(rateLimits));
    expect(storedText).toContain('signInByEmail');
    expect(storedText).not.toContain(company.driver.email);
    expect(storedText).not.toContain(address);
  });
});

describe('X-Forwarded-For', () => {
  const requestCount = RATE_LIMITS.signInByEmailAndAddress + 1;

  test('is ignored by default', async ({ server, company }) => {
    const response = await repeatRequest(requestCount, () =>
      failSignIn(createForwardedClient(server), company.driver),
    );
    expect(response.status).toBe(429);
  });

  test("is trusted only for the proxy's own entry", async ({ proxiedServer, company }) => {
    const address = generateAddress();
    const response = await repeatRequest(requestCount, () => {
      const client = createForwardedClient(proxiedServer, `${generateAddress()}, ${address}`);
      return failSignIn(client, company.driver);
    });
    expect(response.status).toBe(429);
  });
});

describe('links and refresh', () => {
  test('blocks an address that guesses links, except for its sessions', async ({
    client,
    admin,
    company,
  }) => {
    const { token } = await inviteUser(admin);
    await repeatRequest(RATE_LIMITS.failureByAddress, () =>
      client.post('/auth/invite/preview', { token: randomUUID() }),
    );
    const acceptance = { token, password: 'new-password' };
    const { refreshToken } = admin;
    expect((await client.post('/auth/invite/accept', acceptance)).status).toBe(429);
    expect((await client.post('/auth/login', company.driver)).status).toBe(429);
    expect((await client.post('/auth/refresh', { refreshToken })).status).toBe(200);
  });

  test('limits unknown refresh tokens without refusing valid ones', async ({ client, driver }) => {
    const response = await repeatRequest(RATE_LIMITS.refreshFailureByAddress + 1, () =>
      client.post('/auth/refresh', { refreshToken: randomUUID() }),
    );
    const { refreshToken } = driver;
    expect(response.status).toBe(429);
    expect((await client.post('/auth/refresh', { refreshToken })).status).toBe(200);
  });

  test('limits the refreshes of one session', async ({ client, driver }) => {
    const response = await repeatRequest(RATE_LIMITS.refreshBySession + 1, () =>
      client.post('/auth/refresh', { refreshToken: driver.refreshToken }),
    );
    expect(response.status).toBe(429);
  });
});

test('limits password checks and changes together', async ({ driver, company }) => {
  await repeatRequest(RATE_LIMITS.passwordCheckByUser, () =>
    driver.post('/auth/password/verify', { password: 'incorrect' }),
  );
  const change = { currentPassword: company.driver.password, newPassword: 'new-password' };
  expect((await driver.post('/auth/password/change', change)).status).toBe(429);
});
