import { randomUUID } from 'node:crypto';
import { MS_PER_HOUR } from '../../src/domain/time.ts';
import { inviteUser, saveUser } from '../support/accountActions.ts';
import { advanceJob, createJob, startShift, uploadPhoto } from '../support/apiActions.ts';
import { createApiClient, requireSuccess, signInClient } from '../support/apiClient.ts';
import { buildDropWait, deliverJob } from '../support/deliveries.ts';
import { addDocument, uploadDocumentFile } from '../support/documentActions.ts';
import { reportProblem, sendMessage } from '../support/messageActions.ts';
import { createTestCompany } from '../support/testCompany.ts';
import { snapshotCompany } from './companySnapshot.ts';

export function buildMassRecord({ shift, now }) {
  const limits = { scheme: 'gml', grossKg: 42_500, axleGroups: [{ name: 'All', limitKg: 42_500 }] };
  return { shiftId: shift.id, grossKg: 35_000, axleKg: [35_000], limits, recordedAt: now };
}

async function seedScenario(server) {
  const company = await createTestCompany(server.db);
  const [admin, allocator, driver, otherDriver] = await Promise.all(
    [company.admin, company.allocator, company.driver, company.otherDriver].map((user) =>
      signInClient(server.url, user),
    ),
  );
  // Reports and exports hold names without ids. An id in each name makes a leak there detectable.
  const customer = `Customer ${company.id}`;
  const profile = { ...driver.user, name: `Driver ${driver.user.id}` };
  requireSuccess(await saveUser(admin, driver.user.id, profile));

  const now = new Date().toISOString();
  const startAt = new Date(Date.now() - MS_PER_HOUR).toISOString();
  const shift = await startShift(driver, company, { startAt });
  const dropCaptures = { waitEvents: [buildDropWait(company.destination, startAt, now)] };
  const completedJob = await deliverJob(
    { allocator, driver, company, shift },
    { customer, dropCaptures },
  );
  const startedJob = await createJob(allocator, company);
  await advanceJob(driver, startedJob, shift, 'arrive_pickup');

  const alertId = randomUUID();
  const projectId = randomUUID();
  const responses = await Promise.all([
    reportProblem(driver, { id: alertId }),
    admin.put(`/projects/${projectId}`, { mutationId: projectId, details: { name: 'Bypass' } }),
    driver.put(
      `/jobs/${completedJob.id}/mass-records/${randomUUID()}`,
      buildMassRecord({ shift, now }),
    ),
    driver.post('/positions', { positions: [{ lat: -33.7, lng: 151.08, at: now }] }),
  ]);
  responses.forEach(requireSuccess);

  return {
    clients: { anonymous: createApiClient(server.url), admin, allocator, driver, otherDriver },
    company,
    now,
    shift,
    alertId,
    projectId,
    completedJob,
    startedJob,
    plannedJob: await createJob(allocator, company),
    message: await sendMessage(allocator, company.driver, 'Use gate 2'),
    siteDocument: await addDocument(allocator, 'location', company.origin),
    personalDocument: await addDocument(admin, 'driver', company.driver, { personal: true }),
    invite: await inviteUser(admin),
    unattachedPhotoUrl: await uploadPhoto(driver),
    unattachedFileUrl: await uploadDocumentFile(allocator),
  };
}

/**
 * A company part-way through a day, with a record for every operation to read or change. Seeding
 * takes dozens of requests, so a test file shares one and calls `restoreRows` after each write.
 */
export async function createScenario(server, modifyScenario) {
  const scenario = await seedScenario(server);
  await modifyScenario?.(server, scenario);
  return { ...scenario, restoreRows: await snapshotCompany(server, scenario.company.id) };
}
