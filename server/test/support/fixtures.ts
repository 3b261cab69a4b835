import { inject, test as baseTest } from 'vitest';
import { startShift } from './apiActions.ts';
import { createApiClient, signInClient } from './apiClient.ts';
import { createTestCompany } from './testCompany.ts';
import { startTestServer } from './testServer.ts';

/** `test` with a running server, a new company, and a signed-in client for each of its users. */
export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer(inject('databaseUrl'));
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  company: async ({ server }, provide) => {
    await provide(await createTestCompany(server.db));
    server.clock.reset();
  },
  otherCompany: async ({ server }, provide) => provide(await createTestCompany(server.db)),
  anonymous: ({ server }, provide) => provide(createApiClient(server.url)),
  driver: async ({ server, company }, provide) =>
    provide(await signInClient(server.url, company.driver)),
  otherDriver: async ({ server, company }, provide) =>
    provide(await signInClient(server.url, company.otherDriver)),
  allocator: async ({ server, company }, provide) =>
    provide(await signInClient(server.url, company.allocator)),
  admin: async ({ server, company }, provide) =>
    provide(await signInClient(server.url, company.admin)),
  shift: async ({ driver, company }, provide) => provide(await startShift(driver, company)),
});
