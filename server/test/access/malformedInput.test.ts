import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures.ts';
import { listFields, OPERATIONS, replaceField, sendOperation } from './operations.ts';
import { createScenario } from './scenario.ts';
import { ACCESS_TABLE } from './table.ts';

const EXTREME_NUMBERS = [-1, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE, Number.MIN_VALUE];
const EXTREME_DATES = ['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30'];
const EXTREME_INSTANTS = [
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '9999-12-31T23:59:59-23:59',
];
const READ_OPERATION_IDS = Object.keys(ACCESS_TABLE).filter(
  (id) => OPERATIONS[id].method === 'GET',
);

const test = baseTest.extend({
  scenario: [
    async ({ server }, provide) => provide(await createScenario(server)),
    { scope: 'file' },
  ],
});

/** Returns values of another type, and extreme values of the type of `validValue`. */
function listMalformedValues(validValue) {
  if (typeof validValue === 'number') return ['text', ...EXTREME_NUMBERS];
  if (typeof validValue !== 'string')
    return [null, 'text\0', 2 ** 31, [], [null]].filter((value) => value !== validValue);
  if (/^\d{4}-\d\d-\d\d$/.test(validValue)) return [1, ...EXTREME_DATES];
  if (/^\d{4}-\d\d-\d\dT/.test(validValue)) return [1, ...EXTREME_INSTANTS];
  return [{}, `${validValue}\0`, `${validValue}\ud800`];
}

/** Returns one `{ path, value }` per malformed request, optional query parameters included. */
function listMalformedFields(operationId, request) {
  const optionalFields = OPERATIONS[operationId].queryNames
    .filter((name) => !request.query?.[name])
    .map((name) => ({ path: `query.${name}` }));
  return [...listFields(request), ...optionalFields].flatMap(({ path, value: validValue }) =>
    listMalformedValues(validValue).map((value) => ({ path, value })),
  );
}

function sendAsRightfulCaller(server, scenario, operationId, request) {
  return sendOperation(
    server,
    scenario.clients[ACCESS_TABLE[operationId].caller],
    operationId,
    request,
  );
}

async function listFailingReads(server, scenario) {
  const responses = await Promise.all(
    READ_OPERATION_IDS.map((id) =>
      sendAsRightfulCaller(server, scenario, id, ACCESS_TABLE[id].buildRequest(scenario)),
    ),
  );
  return READ_OPERATION_IDS.filter((_id, index) => responses[index].status >= 500);
}

test.for(Object.entries(ACCESS_TABLE))(
  '%s gives no 5xx for malformed input, nor does any read after it',
  async ([operationId, row], { server, scenario, onTestFinished }) => {
    onTestFinished(scenario.restoreRows);
    const failures = [];

    for (const { path, value } of listMalformedFields(operationId, row.buildRequest(scenario))) {
      const input = `${path} = ${JSON.stringify(value)}`;
      const request = replaceField(row.buildRequest(scenario), path, value);
      const response = await sendAsRightfulCaller(server, scenario, operationId, request);
      if (response.status >= 500) failures.push(input);
      if (!response.isAcceptedWrite) continue;

      const failingReads = await listFailingReads(server, scenario);
      failures.push(...failingReads.map((readId) => `${readId} after ${input}`));
      // The stored write could get the next request refused before its own input is reached.
      await scenario.restoreRows();
    }
    expect(failures).toEqual([]);

    // Shows that each refusal was caused by its input, not by leftover state or a rate limit.
    const validRequest = row.buildRequest(scenario);
    const { isAccepted, text } = await sendAsRightfulCaller(
      server,
      scenario,
      operationId,
      validRequest,
    );
    expect(isAccepted, text.slice(0, 200)).toBe(true);
  },
);

test.for(['', '{', '{"email":"\\', '['.repeat(100_000)].map((body) => [body.slice(0, 12), body]))(
  'returns 400 for the unparseable JSON body %j',
  async ([, body], { server }) => {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(`${server.url}/auth/login`, { method: 'POST', headers, body });
    expect(response.status).toBe(400);
  },
);
