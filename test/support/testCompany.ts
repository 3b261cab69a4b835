import { advanceJob, createJob, startShift } from '@/server/test/support/apiActions';
import { createApiClient, requireSuccess, signInClient } from '@/server/test/support/apiClient';

const fixtures = createApiClient(process.env.TEST_FIXTURE_URL);

export function signInThroughApi(user) {
  return signInClient(process.env.TEST_API_URL, user);
}

/** Creates a company on the test server, with API clients for its allocator and first driver. */
export async function setUpCompany(overrides = {}) {
  const company = requireSuccess(await fixtures.post('/companies', overrides));
  return {
    company,
    allocator: await signInThroughApi(company.allocator),
    driver: await signInThroughApi(company.driver),
  };
}

/** Creates a company whose driver is on shift with one job, advanced through `lastStepKind`. */
export async function setUpJob({ plan = {}, lastStepKind, buildCaptures } = {}) {
  const { company, allocator, driver } = await setUpCompany();
  const shift = await startShift(driver, company);
  const job = await createJob(allocator, company, plan);
  if (lastStepKind)
    await advanceJob(driver, job, shift, lastStepKind, await buildCaptures?.(job, driver));
  return { company, allocator, driver, shift, job };
}

/** Inserts a row, or updates the one with `id`, directly in the database. The change syncs. */
export async function saveRecord(company, entityType, values, id) {
  return requireSuccess(
    await fixtures.post('/records', { companyId: company.id, entityType, id, values }),
  );
}
