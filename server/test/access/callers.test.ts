import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished } from 'vitest';
import { companies, syncCounters, users } from '../../src/db/schema/index.ts';
import { setUserArchived } from '../support/accountActions.ts';
import { getWorkingSet } from '../support/apiActions.ts';
import { signInClient } from '../support/apiClient.ts';
import { test as baseTest } from '../support/fixtures.ts';
import { openLiveSocket } from '../support/liveClient.ts';
import { createTestCompany } from '../support/testCompany.ts';
import { snapshotCompany } from './companySnapshot.ts';
import { getField, listFields, OPERATIONS, replaceField, sendOperation } from './operations.ts';
import { ACCEPTED } from './policies.ts';
import { createScenario } from './scenario.ts';
import { ACCESS_TABLE } from './table.ts';

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const REFERENCE_PATTERN = new RegExp(`^(/media/)?${ID_PATTERN.source}$`);
/** These ids label an entry that is stored with its own text, and are never looked up. */
const EMBEDDED_ID_PATH_PATTERN = /\.(items|answers|quantities)\./;

/** Keeps the sessions, so that the check of the user on each request is what refuses them. */
async function archiveUsers(server, scenario) {
  const { clients, company, invite, now } = scenario;
  await setUserArchived(clients.admin, invite.id, true);
  await server.db.update(users).set({ archivedAt: now }).where(eq(users.companyId, company.id));
}

async function suspendLicence(server, scenario) {
  await server.db
    .update(companies)
    .set({ licenceStatus: 'suspended' })
    .where(eq(companies.id, scenario.company.id));
}

const test = baseTest.extend({
  scenarios: [
    async ({ server }, provide) =>
      provide({
        active: await createScenario(server),
        archived: await createScenario(server, archiveUsers),
        suspended: await createScenario(server, suspendLicence),
      }),
    { scope: 'file' },
  ],
  foreignAdmin: [
    async ({ server }, provide) => {
      const company = await createTestCompany(server.db);
      const client = await signInClient(server.url, company.admin);
      await provide({ ...client, restoreRows: await snapshotCompany(server, company.id) });
    },
    { scope: 'file' },
  ],
});

function loadSyncCounter(server, { company }) {
  return server.db.query.syncCounters.findFirst({ where: eq(syncCounters.companyId, company.id) });
}

async function listCompanyIds({ clients }) {
  return JSON.stringify(await getWorkingSet(clients.admin)).match(ID_PATTERN);
}

function listDriverIds({ company, shift, completedJob, startedJob, message, personalDocument }) {
  return [company.driver, shift, completedJob, startedJob, message, personalDocument].map(
    ({ id }) => id,
  );
}

/** Returns those of `privateIds` that are in `text`, and that the caller did not supply. */
function findLeakedIds(text, privateIds, request = {}) {
  return privateIds.filter((id) => text.includes(id) && !JSON.stringify(request).includes(id));
}

/** Ids of stored records are the same in two builds of a request; generated ids differ. */
function listReferencePaths(row, scenario) {
  const secondRequest = row.buildRequest(scenario);
  return listFields({ json: row.buildRequest(scenario).json })
    .filter(({ value }) => typeof value === 'string' && REFERENCE_PATTERN.test(value))
    .filter(({ path, value }) => getField(secondRequest, path) === value)
    .map(({ path }) => path)
    .filter((path) => !EMBEDDED_ID_PATH_PATTERN.test(path));
}

test('the table has exactly one row for each operation in openapi.json', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(Object.keys(OPERATIONS).sort());
});

describe.for(Object.entries(ACCESS_TABLE))('%s', ([operationId, row]) => {
  async function expectStatus(server, scenario, client, expectedStatus) {
    const request = row.buildRequest(scenario);
    const response = await sendOperation(server, client, operationId, request);
    const { status, isAccepted, isAcceptedWrite, text } = response;
    if (isAcceptedWrite) onTestFinished(scenario.restoreRows);
    expect(isAccepted ? ACCEPTED : status, text.slice(0, 200)).toBe(expectedStatus);
    return { request, text };
  }

  test(`rightful caller (${row.caller}): accepted`, async ({ server, scenarios: { active } }) => {
    await expectStatus(server, active, active.clients[row.caller], ACCEPTED);
  });

  test(`archived user: ${row.archived}`, async ({ server, scenarios: { archived } }) => {
    await expectStatus(server, archived, archived.clients[row.caller], row.archived);
  });

  test(`suspended company: ${row.suspended}`, async ({ server, scenarios: { suspended } }) => {
    await expectStatus(server, suspended, suspended.clients[row.caller], row.suspended);
  });

  // A public operation reads its credential from the body, and ignores the access token.
  if (row.caller === 'anonymous') return;

  test('anonymous: 401', async ({ server, scenarios: { active } }) => {
    await expectStatus(server, active, active.clients.anonymous, 401);
  });

  test(`allocator without the admin flag: ${row.allocator}`, async ({
    server,
    scenarios: { active },
  }) => {
    await expectStatus(server, active, active.clients.allocator, row.allocator);
  });

  test(`another driver: ${row.otherDriver}, with nothing of the first`, async ({
    server,
    scenarios: { active },
  }) => {
    const { otherDriver } = active.clients;
    const { request, text } = await expectStatus(server, active, otherDriver, row.otherDriver);
    expect(findLeakedIds(text, listDriverIds(active), request)).toEqual([]);
  });

  test(`another company's admin: ${row.foreignAdmin}, with nothing read or changed`, async ({
    server,
    scenarios: { active },
    foreignAdmin,
  }) => {
    onTestFinished(foreignAdmin.restoreRows);
    const initialCounter = await loadSyncCounter(server, active);
    const { request, text } = await expectStatus(server, active, foreignAdmin, row.foreignAdmin);
    expect(findLeakedIds(text, await listCompanyIds(active), request)).toEqual([]);
    expect(await loadSyncCounter(server, active)).toEqual(initialCounter);
  });
});

test("refuses another company's id in any request body", async ({ server, scenarios }) => {
  const foreignScenario = scenarios.active;
  const initialCounter = await loadSyncCounter(server, foreignScenario);
  const scenario = await createScenario(server);

  expect(listReferencePaths(ACCESS_TABLE.addDocument, scenario)).toEqual([
    'json.ownerId',
    'json.fileUrl',
  ]);

  for (const [operationId, row] of Object.entries(ACCESS_TABLE)) {
    for (const path of listReferencePaths(row, scenario)) {
      const foreignId = getField(row.buildRequest(foreignScenario), path);
      const request = replaceField(row.buildRequest(scenario), path, foreignId);
      const response = await sendOperation(
        server,
        scenario.clients[row.caller],
        operationId,
        request,
      );
      const expectedStatuses = row.ignoredReferences?.includes(path) ? [200] : [400, 403, 404, 422];
      expect.soft(response.status, `${operationId} ${path}`).toBeOneOf(expectedStatuses);
      if (response.isAcceptedWrite) await scenario.restoreRows();
    }
  }
  expect(await loadSyncCounter(server, foreignScenario)).toEqual(initialCounter);
});

describe('/live', () => {
  async function authenticateSocket(server, { accessToken = '' }) {
    const live = await openLiveSocket(server.url);
    live.send({ type: 'authenticate', accessToken, cursor: null });
    return live;
  }

  async function readFirstPage(server, client) {
    const live = await authenticateSocket(server, client);
    return JSON.stringify(await live.waitForMessage('page'));
  }

  test.for([
    ['anonymous', 'active', 'invalid_token'],
    ['driver', 'archived', 'invalid_token'],
    ['driver', 'suspended', 'licence_suspended'],
  ])(
    'closes for %s (%s) with %s',
    async ([caller, state, expectedReason], { server, scenarios }) => {
      const live = await authenticateSocket(server, scenarios[state].clients[caller]);
      expect((await live.closed).reason).toBe(expectedReason);
      expect(live.messages).toEqual([]);
    },
  );

  test('sends a driver their own records', async ({ server, scenarios: { active } }) => {
    const text = await readFirstPage(server, active.clients.driver);
    for (const id of listDriverIds(active)) expect(text).toContain(id);
  });

  test('sends another driver nothing of the first', async ({ server, scenarios: { active } }) => {
    const text = await readFirstPage(server, active.clients.otherDriver);
    expect(findLeakedIds(text, listDriverIds(active))).toEqual([]);
  });

  test('sends a non-admin no personal document', async ({ server, scenarios: { active } }) => {
    const text = await readFirstPage(server, active.clients.allocator);
    expect(text).not.toContain(active.personalDocument.id);
  });

  test("sends another company's admin nothing", async ({ server, scenarios, foreignAdmin }) => {
    const text = await readFirstPage(server, foreignAdmin);
    expect(findLeakedIds(text, await listCompanyIds(scenarios.active))).toEqual([]);
  });
});
