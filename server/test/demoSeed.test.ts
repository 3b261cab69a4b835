import { eq } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { DEMO_COMPANY_ID } from '../dev/demo/company.ts';
import { seedDemoCompany } from '../dev/demo/seed.ts';
import { companies } from '../src/db/schema/index.ts';
import { test } from './support/fixtures.ts';

test('a seed that fails part-way leaves no demo company', async ({ server }) => {
  vi.spyOn(console, 'log').mockReturnValueOnce();
  vi.spyOn(server.mediaDisk, 'put').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(seedDemoCompany(server)).rejects.toThrow('ENOSPC');

  expect(await server.db.$count(companies, eq(companies.id, DEMO_COMPANY_ID))).toBe(0);
});
