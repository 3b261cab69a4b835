import { randomUUID } from 'node:crypto';
import { describe, expect, inject } from 'vitest';
import { extractLinkToken } from '../src/domain/accountLinks.ts';
import { CHECKLIST_TYPES } from '../src/domain/checklists.ts';
import { getWorkingSet } from './support/apiActions.ts';
import { createApiClient } from './support/apiClient.ts';
import { test } from './support/fixtures.ts';
import { connectLive } from './support/liveClient.ts';
import { runOperatorCommand } from './support/operatorCommands.ts';
import { createTestCompany } from './support/testCompany.ts';

const SUITE_OPTIONS = { timeout: 60_000 };

function runCommand(commandName, options) {
  const serverDirectory = new URL('..', import.meta.url);
  const target = { serverDirectory, databaseUrl: inject('databaseUrl') };
  return runOperatorCommand(target, commandName, options);
}

function createCompany(overrides = {}) {
  return runCommand('createCompany', {
    name: 'New Haulage',
    'time-zone': 'Australia/Perth',
    'licence-expiry': '2099-12-31',
    'admin-name': 'First Admin',
    'admin-email': `${randomUUID()}@example.com`,
    ...overrides,
  });
}

function acceptPrintedLink(anonymous, { stdout }) {
  const token = extractLinkToken(stdout);
  return anonymous.post('/auth/invite/accept', { token, password: 'new-password' });
}

function expectOneLineError({ exitCode, stderr }, expectedText) {
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  expect(exitCode).toBe(1);
}

describe('company:create', SUITE_OPTIONS, () => {
  test("prints the invite link of the company's first admin", async ({ anonymous }) => {
    const { body } = await acceptPrintedLink(anonymous, await createCompany());
    expect(body).toMatchObject({
      licenceStatus: 'active',
      user: { name: 'First Admin', role: 'allocator', isAdmin: true },
      company: { name: 'New Haulage', timeZone: 'Australia/Perth' },
    });
  });

  test('adds the starter templates and requires everything', async ({ server, anonymous }) => {
    const { body } = await acceptPrintedLink(anonymous, await createCompany());
    const { checklistTemplates } = await getWorkingSet(
      createApiClient(server.url, body.accessToken),
    );
    const idsByType = Object.fromEntries(checklistTemplates.map(({ type, id }) => [type, id]));

    expect(Object.keys(idsByType).sort()).toEqual([...CHECKLIST_TYPES].sort());
    expect(body.company.defaultRequirements).toEqual({
      quantities: true,
      docket: true,
      docketStop: 'pickup',
      pop: true,
      pod: true,
      mass: true,
      checklistTemplateIds: [idsByType.load_restraint, idsByType.risk],
    });
  });

  test.for([
    [{ 'time-zone': 'AEST' }, 'must be an IANA name, received AEST'],
    [{ 'licence-expiry': '31/12/2099' }, '--licence-expiry: '],
    [{ colour: 'red' }, "Unknown option '--colour'"],
  ])('reports %j in one line', async ([overrides, expectedText]) => {
    expectOneLineError(await createCompany(overrides), expectedText);
  });

  test('reports an email that is in use', async ({ company }) => {
    const result = await createCompany({ 'admin-email': company.driver.email.toUpperCase() });
    expectOneLineError(result, 'already exists');
  });
});

describe('company:licence', SUITE_OPTIONS, () => {
  test("closes a suspended company's sockets", async ({ server, company, driver }) => {
    const live = await connectLive(server.url, driver);
    await runCommand('setLicence', { company: company.id, status: 'suspended' });
    expect((await live.closed).reason).toBe('licence_suspended');
  });

  test('sets the expiry of a company given by name', async ({ anonymous }) => {
    const name = `Haulage ${randomUUID()}`;
    const creation = await createCompany({ name });
    await runCommand('setLicence', { company: name.toLowerCase(), expiry: '2020-01-01' });
    expect((await acceptPrintedLink(anonymous, creation)).body).toMatchObject({
      licenceStatus: 'suspended',
      company: { licenceStatus: 'active', licenceExpiry: '2020-01-01' },
    });
  });

  test('lists the ids of companies that share a name', async ({ server }) => {
    const name = `Haulage ${randomUUID()}`;
    const companies = await Promise.all([1, 2].map(() => createTestCompany(server.db, { name })));
    const result = await runCommand('setLicence', { company: name, status: 'active' });
    for (const { id } of companies) expectOneLineError(result, id);
  });

  test('names a missing option', async () => {
    const result = await runCommand('setLicence', { status: 'active' });
    expectOneLineError(result, '--company is required');
  });
});

describe('user:reset-link', SUITE_OPTIONS, () => {
  test('prints a link that signs a locked-out admin in', async ({ anonymous, company }) => {
    const result = await runCommand('issueResetLink', { email: company.admin.email });
    expect((await acceptPrintedLink(anonymous, result)).body.user.id).toBe(company.admin.id);
  });

  test('reports an unknown email', async () => {
    const result = await runCommand('issueResetLink', { email: 'unknown@example.com' });
    expectOneLineError(result, 'no user has email unknown@example.com');
  });
});
