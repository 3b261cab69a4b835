import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildProfile, inviteUser, saveUser, setUserArchived } from './support/accountActions.ts';
import { advanceJob, createJob, getJob, getWorkingSet, sendStep } from './support/apiActions.ts';
import { signInClient } from './support/apiClient.ts';
import { test } from './support/fixtures.ts';
import { connectLive } from './support/liveClient.ts';

/** Returns the sync page that `client` receives for the changes made by `write`. */
async function pullChanges(client, write) {
  const { cursor } = (await client.get('/sync')).body;
  await write();
  return (await client.get(`/sync?since=${encodeURIComponent(cursor)}`)).body;
}

describe('PUT /users/{userId}', () => {
  test('stores the email in lower case without spaces', async ({ admin }) => {
    const { email } = buildProfile();
    const profile = buildProfile({ email: ` ${email.toUpperCase()} ` });
    const { body } = await saveUser(admin, randomUUID(), profile);
    expect(body.records.users).toMatchObject([{ email, joinedAt: null }]);
  });

  test("refuses the email of another company's user", async ({ admin, otherCompany }) => {
    const profile = buildProfile({ email: otherCompany.driver.email });
    const { body } = await saveUser(admin, otherCompany.driver.id, profile);
    expect(body.code).toBe('duplicate_email');
  });

  test('refuses the admin flag on a driver', async ({ admin }) => {
    expect((await saveUser(admin, randomUUID(), buildProfile({ isAdmin: true }))).status).toBe(400);
  });

  test('closes the socket of a user whose role changes', async ({ server, admin, driver }) => {
    const live = await connectLive(server.url, driver);
    await saveUser(admin, driver.user.id, { ...driver.user, role: 'allocator' });
    expect((await live.closed).reason).toBe('forbidden');
  });

  test('unassigns the jobs of a driver who becomes an allocator', async ({
    admin,
    driver,
    company,
  }) => {
    const job = await createJob(admin, company);
    await saveUser(admin, driver.user.id, { ...driver.user, role: 'allocator' });
    expect((await getJob(admin, job)).driverId).toBeNull();
  });
});

describe('what a driver syncs', () => {
  test('includes a new allocator', async ({ admin, driver }) => {
    const page = await pullChanges(driver, () => inviteUser(admin, { role: 'allocator' }));
    expect(page.records.users).toMatchObject([{ role: 'allocator' }]);
  });

  test('includes nothing of a new driver', async ({ admin, driver }) => {
    const { records, removed } = await pullChanges(driver, () => inviteUser(admin));
    expect({ records, removed }).toEqual({ records: {}, removed: [] });
  });

  test('removes an allocator who becomes a driver', async ({ admin, allocator, driver }) => {
    const { user } = allocator;
    const page = await pullChanges(driver, () =>
      saveUser(admin, user.id, { ...user, role: 'driver' }),
    );
    expect(page.removed).toEqual([{ entityType: 'users', entityId: user.id }]);
  });
});

describe('the last admin', () => {
  test('cannot give up the admin flag', async ({ admin }) => {
    const { body } = await saveUser(admin, admin.user.id, { ...admin.user, isAdmin: false });
    expect(body.code).toBe('last_admin');
  });

  test('cannot be archived while the other admin has not joined', async ({ admin }) => {
    await inviteUser(admin, { role: 'allocator', isAdmin: true });
    expect((await setUserArchived(admin, admin.user.id, true)).body.code).toBe('last_admin');
  });

  test('remains when two admins archive each other at once', async ({ admin, allocator }) => {
    await saveUser(admin, allocator.user.id, { ...allocator.user, isAdmin: true });
    const responses = await Promise.all([
      setUserArchived(admin, allocator.user.id, true),
      setUserArchived(allocator, admin.user.id, true),
    ]);
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

describe('PUT /users/{userId}/archival', () => {
  test('ends access at once', async ({ server, anonymous, admin, driver, company }) => {
    const live = await connectLive(server.url, driver);
    await setUserArchived(admin, driver.user.id, true);
    expect((await live.closed).reason).toBe('invalid_token');
    expect((await driver.get('/sync')).status).toBe(401);
    expect((await anonymous.post('/auth/login', company.driver)).status).toBe(401);
  });

  test("ends a driver's shift", async ({ admin, shift }) => {
    await setUserArchived(admin, shift.driverId, true);
    expect((await getWorkingSet(admin)).shifts).toMatchObject([{ id: shift.id, status: 'closed' }]);
  });

  test("unassigns only a driver's planned jobs", async ({ admin, driver, company, shift }) => {
    const plannedJob = await createJob(admin, company);
    const startedJob = await createJob(admin, company);
    await advanceJob(driver, startedJob, shift, 'load');

    await setUserArchived(admin, driver.user.id, true);

    expect((await getJob(admin, plannedJob)).driverId).toBeNull();
    expect((await getJob(admin, startedJob)).driverId).toBe(driver.user.id);
  });

  test('lets a restored driver upload a queued step', async ({ server, admin, company, shift }) => {
    const job = await createJob(admin, company);
    await setUserArchived(admin, company.driver.id, true);
    await setUserArchived(admin, company.driver.id, false);

    await sendStep(await signInClient(server.url, company.driver), job, shift, 'start');

    expect((await getJob(admin, job)).steps).toMatchObject([{ driverId: company.driver.id }]);
  });

  test('does not revive an old session on restore', async ({ admin, driver }) => {
    await setUserArchived(admin, driver.user.id, true);
    await setUserArchived(admin, driver.user.id, false);
    expect((await driver.get('/sync')).status).toBe(401);
  });
});

describe('PUT /account/settings', () => {
  function updateSettings(client, settings) {
    return client.put('/account/settings', { mutationId: randomUUID(), settings });
  }

  test('changes only the settings that it names', async ({ driver }) => {
    await updateSettings(driver, { navPref: 'waze' });
    const { body } = await updateSettings(driver, { voiceOn: false });
    expect(body.records.users).toMatchObject([{ navPref: 'waze', voiceOn: false }]);
  });

  test('ignores the role and the admin flag', async ({ driver }) => {
    const settings = { voiceOn: false, role: 'allocator', isAdmin: true };
    const { body } = await updateSettings(driver, settings);
    expect(body.records.users).toMatchObject([{ role: 'driver', isAdmin: false }]);
  });

  test('returns 400 without a setting', async ({ driver }) => {
    expect((await updateSettings(driver, {})).status).toBe(400);
  });
});
