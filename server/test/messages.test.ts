import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { messages } from '../src/db/schema/index.ts';
import { MS_PER_DAY } from '../src/domain/time.ts';
import { getWorkingSet } from './support/apiActions.ts';
import { test } from './support/fixtures.ts';
import { connectLive } from './support/liveClient.ts';
import { markMessagesRead, putMessage, sendMessage } from './support/messageActions.ts';

const LAST_YEAR = new Date(Date.now() - 365 * MS_PER_DAY).toISOString();

/** Every row has the same instant, which is the hardest case for a cursor. */
function insertOldMessages(server, company, messageCount, overrides = {}) {
  const rows = Array.from({ length: messageCount }, (_, index) => ({
    companyId: company.id,
    id: randomUUID(),
    threadDriverId: company.driver.id,
    senderId: company.allocator.id,
    body: `Message ${index}`,
    sentAt: LAST_YEAR,
    receivedAt: LAST_YEAR,
    readAt: LAST_YEAR,
    ...overrides,
  }));
  return server.db.insert(messages).values(rows).returning();
}

describe('PUT /messages/{messageId}', () => {
  test('reaches the driver live', async ({ server, allocator, driver, company }) => {
    const live = await connectLive(server.url, driver);
    await sendMessage(allocator, company.driver, 'Use gate 4');
    expect((await live.waitForMessage('page')).page.records.messages).toMatchObject([
      { body: 'Use gate 4', senderId: company.allocator.id, readAt: null },
    ]);
  });

  test('reaches every allocator and no other driver', async ({
    driver,
    admin,
    otherDriver,
    company,
  }) => {
    const message = await sendMessage(driver, company.driver, 'On my way');
    expect((await getWorkingSet(admin)).messages).toEqual([message]);
    expect((await getWorkingSet(otherDriver)).messages).toEqual([]);
  });

  test('stores a replayed message once', async ({ driver, company }) => {
    const message = await sendMessage(driver, company.driver, 'On my way');
    await sendMessage(driver, company.driver, 'On my way', { id: message.id });
    expect((await getWorkingSet(driver)).messages).toEqual([message]);
  });

  test("refuses another driver's thread", async ({ otherDriver, company }) => {
    expect((await putMessage(otherDriver, company.driver, 'Hello')).status).toBe(404);
  });

  test('refuses a thread that is not a driver', async ({ allocator, company }) => {
    expect((await putMessage(allocator, company.admin, 'Hello')).status).toBe(422);
  });

  test.for([
    ['1,000 characters', 200, 'a'.repeat(1000)],
    ['1,001 characters', 400, 'a'.repeat(1001)],
    ['only whitespace', 400, ' \n '],
    ['a NUL character', 400, 'a\u0000'],
  ])('answers a body of %s with %d', async ([, expectedStatus, body], { driver, company }) => {
    expect((await putMessage(driver, company.driver, body)).status).toBe(expectedStatus);
  });

  test('limits a future sentAt to the time of receipt', async ({ driver, company }) => {
    const sentAt = '2099-01-01T00:00:00Z';
    const message = await sendMessage(driver, company.driver, 'Hello', { sentAt });
    expect(message.sentAt).toBe(message.receivedAt);
  });
});

describe('POST /messages/receipts', () => {
  test('shows the sender that the message was read', async ({ allocator, driver, company }) => {
    await markMessagesRead(driver, [await sendMessage(allocator, company.driver, 'Use gate 4')]);
    expect((await getWorkingSet(allocator)).messages[0].readAt).toEqual(expect.any(String));
  });

  test('ignores anyone but the recipient', async ({ allocator, admin, otherDriver, company }) => {
    const message = await sendMessage(allocator, company.driver, 'Use gate 4');
    for (const client of [allocator, admin, otherDriver]) {
      expect((await markMessagesRead(client, [message])).status).toBe(200);
    }
    expect((await getWorkingSet(allocator)).messages).toEqual([message]);
  });
});

describe('older messages', () => {
  test('sync only while unread', async ({ server, driver, company }) => {
    await insertOldMessages(server, company, 1);
    const [{ id }] = await insertOldMessages(server, company, 1, { readAt: null });
    expect((await getWorkingSet(driver)).messages).toMatchObject([{ id }]);
  });

  test('are each returned once across pages', async ({ server, driver, company }) => {
    const rows = await insertOldMessages(server, company, 60);
    await sendMessage(driver, company.driver, 'Recent');
    const path = `/messages?threadDriverId=${company.driver.id}`;
    const firstPage = (await driver.get(path)).body;
    const secondPage = (await driver.get(`${path}&cursor=${firstPage.nextCursor}`)).body;
    const pagedIds = [...firstPage.messages, ...secondPage.messages].map(({ id }) => id);
    expect(pagedIds.sort()).toEqual(rows.map(({ id }) => id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });

  test('are hidden from another driver', async ({ server, otherDriver, company }) => {
    await insertOldMessages(server, company, 1);
    const { body } = await otherDriver.get(`/messages?threadDriverId=${company.driver.id}`);
    expect(body.messages).toEqual([]);
  });
});
