import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { accountLinks, sessions, users } from '../src/db/schema/index.ts';
import { inviteUser, issueLink, saveUser, setUserArchived } from './support/accountActions.ts';
import { test } from './support/fixtures.ts';
import { connectLive } from './support/liveClient.ts';

const PASSWORD = 'new-password';
const MINUTES_PER_WEEK = 7 * 24 * 60;

function acceptLink(client, { token }, password = PASSWORD) {
  return client.post('/auth/invite/accept', { token, password });
}

describe('invites', () => {
  test('previews a link without using it', async ({ anonymous, admin }) => {
    const invite = await inviteUser(admin);
    const { body } = await anonymous.post('/auth/invite/preview', { token: invite.token });
    const { name, email } = invite;
    expect(body).toEqual({ name, email, companyName: 'Test Haulage', isReset: false });
    expect((await acceptLink(anonymous, invite)).status).toBe(200);
  });

  test('sets the password that later signs the user in', async ({ anonymous, admin }) => {
    const invite = await inviteUser(admin);
    await acceptLink(anonymous, invite);
    const { body } = await anonymous.post('/auth/login', {
      email: invite.email,
      password: PASSWORD,
    });
    expect(body.user).toMatchObject({ id: invite.id, joinedAt: expect.any(String) });
  });

  test('refuses sign-in before the invite is accepted', async ({ anonymous, admin }) => {
    const { email } = await inviteUser(admin);
    expect((await anonymous.post('/auth/login', { email, password: '' })).status).toBe(401);
  });

  test('accepts exactly one of several concurrent requests', async ({ anonymous, admin }) => {
    const invite = await inviteUser(admin);
    const responses = await Promise.all([1, 2, 3].map(() => acceptLink(anonymous, invite)));
    const results = responses.map(({ body }) => body.code ?? 'accepted');
    expect(results.sort()).toEqual(['accepted', 'link_used', 'link_used']);
  });

  test('accepts a link just before 7 days', async ({ server, anonymous, admin }) => {
    const invite = await inviteUser(admin);
    server.clock.advanceMinutes(MINUTES_PER_WEEK - 1);
    expect((await acceptLink(anonymous, invite)).status).toBe(200);
  });

  test('returns link_expired after 7 days', async ({ server, anonymous, admin }) => {
    const invite = await inviteUser(admin);
    server.clock.advanceMinutes(MINUTES_PER_WEEK);
    expect((await acceptLink(anonymous, invite)).body.code).toBe('link_expired');
  });

  test('expires a link when a newer one is issued', async ({ anonymous, admin }) => {
    const invite = await inviteUser(admin);
    await issueLink(admin, invite.id);
    expect((await acceptLink(anonymous, invite)).body.code).toBe('link_expired');
  });

  test('expires the link of an archived user', async ({ anonymous, admin }) => {
    const invite = await inviteUser(admin);
    await setUserArchived(admin, invite.id, true);
    expect((await acceptLink(anonymous, invite)).body.code).toBe('link_expired');
  });

  test.for([
    ['expires', 'email', 410],
    ['keeps', 'name', 200],
  ])(
    "%s the link when its user's %s changes",
    async ([, field, expectedStatus], { anonymous, admin }) => {
      const invite = await inviteUser(admin);
      await saveUser(admin, invite.id, { ...invite, [field]: `corrected.${invite[field]}` });
      expect((await acceptLink(anonymous, invite)).status).toBe(expectedStatus);
    },
  );

  test('issues no link for an archived user', async ({ admin, company }) => {
    await setUserArchived(admin, company.driver.id, true);
    expect((await admin.post(`/users/${company.driver.id}/links`)).status).toBe(404);
  });

  test('returns not_found for an unknown token', async ({ anonymous }) => {
    expect((await acceptLink(anonymous, { token: 'unknown' })).body.code).toBe('not_found');
  });

  test('refuses a short password and keeps the link', async ({ anonymous, admin }) => {
    const invite = await inviteUser(admin);
    expect((await acceptLink(anonymous, invite, '1234567')).status).toBe(400);
    expect((await acceptLink(anonymous, invite)).status).toBe(200);
  });

  test('stores no token or password in clear', async ({ server, anonymous, admin }) => {
    const invite = await inviteUser(admin);
    const { refreshToken } = (await acceptLink(anonymous, invite)).body;
    const rows = [
      ...(await server.db.select().from(accountLinks).where(eq(accountLinks.userId, invite.id))),
      ...(await server.db.select().from(sessions).where(eq(sessions.userId, invite.id))),
      ...(await server.db.select().from(users).where(eq(users.id, invite.id))),
    ];
    expect(rows).toHaveLength(3);
    for (const secret of [invite.token, refreshToken, PASSWORD]) {
      expect(JSON.stringify(rows)).not.toContain(secret);
    }
  });
});

describe('password reset', () => {
  test('keeps the old password until the link is used', async ({ anonymous, admin, company }) => {
    const link = await issueLink(admin, company.driver.id);
    expect((await anonymous.post('/auth/login', company.driver)).status).toBe(200);
    await acceptLink(anonymous, link);
    expect((await anonymous.post('/auth/login', company.driver)).status).toBe(401);
  });

  test.for([
    ['is archived', (admin, user) => setUserArchived(admin, user.id, true)],
    [
      'loses the admin flag',
      (admin, user) => saveUser(admin, user.id, { ...user, isAdmin: false }),
    ],
  ])(
    'expires only the links of an issuer who %s',
    async ([, revokeIssuer], { anonymous, admin, allocator: issuer }) => {
      await saveUser(admin, issuer.user.id, { ...issuer.user, isAdmin: true });
      const issuerLink = await issueLink(issuer, admin.user.id);
      const otherLink = await inviteUser(admin);

      await revokeIssuer(admin, issuer.user);

      expect((await acceptLink(anonymous, issuerLink)).body.code).toBe('link_expired');
      expect((await acceptLink(anonymous, otherLink)).status).toBe(200);
    },
  );

  test('ends the earlier sessions and sockets', async ({ server, anonymous, admin, driver }) => {
    const live = await connectLive(server.url, driver);
    await acceptLink(anonymous, await issueLink(admin, driver.user.id));
    expect((await driver.get('/sync')).status).toBe(401);
    expect((await live.closed).reason).toBe('invalid_token');
  });
});
