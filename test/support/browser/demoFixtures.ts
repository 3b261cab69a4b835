import { buildDemoEmail, DEMO_PASSWORD } from '@/server/dev/logins';
import { test as baseTest } from './fixtures';

/** Adds the demo company, which is seeded once and shared by the tests of a run. */
export const test = baseTest.extend({
  getDemoUser: [
    async ({ server }, provide) => {
      await server.postFixture('/demo');
      await provide((name) => ({ email: buildDemoEmail(name), password: DEMO_PASSWORD }));
    },
    { scope: 'worker' },
  ],
});
