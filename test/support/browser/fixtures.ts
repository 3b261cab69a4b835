import { test as baseTest, expect } from '@playwright/test';
import { createApiClient, requireSuccess, signInClient } from '@/server/test/support/apiClient';
import { startServerProcess } from '../serverProcess';
import { createPhone } from './phone';

/** Returns a zone where it is now about 11 am, so that the demo's day looks the same at any hour. */
function getMidMorningTimeZone() {
  const offsetHours = 11 - new Date().getUTCHours();
  // The sign of an Etc/GMT zone is the inverse of its offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startServerProcess({ TZ: getMidMorningTimeZone() });
      const fixtures = createApiClient(server.fixtureUrl);
      await provide({
        ...server,
        postFixture: async (path, body = {}) => requireSuccess(await fixtures.post(path, body)),
        signInThroughApi: (user) => signInClient(server.apiUrl, user),
      });
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** A new company with users and reference data, and no jobs. */
  company: async ({ server }, provide) =>
    provide(await server.postFixture('/companies', { timeZone: getMidMorningTimeZone() })),

  /** Opens the app in a browser context of its own, and signs `user` in if one is given. */
  openPhone: async ({ browser, server }, provide, testInfo) => {
    const phones = [];
    await provide(async (user) => {
      const phone = await createPhone(browser, server.apiUrl, testInfo);
      phones.push(phone);
      if (user) await phone.signIn(user);
      return phone;
    });
    for (const phone of phones) await phone.page.context().close();
    expect(phones.flatMap((phone) => phone.unexpectedLogs)).toEqual([]);
  },
});
