import { randomUUID } from 'node:crypto';
import { requireSuccess } from './apiClient.ts';

export function putMessage(client, driver, body, { id = randomUUID(), ...overrides } = {}) {
  const sentAt = new Date().toISOString();
  return client.put(`/messages/${id}`, { threadDriverId: driver.id, body, sentAt, ...overrides });
}

export async function sendMessage(client, driver, body, overrides = {}) {
  return requireSuccess(await putMessage(client, driver, body, overrides)).records.messages[0];
}

export function markMessagesRead(client, messages) {
  const messageIds = messages.map((message) => message.id);
  return client.post('/messages/receipts', { mutationId: randomUUID(), messageIds });
}

export function reportProblem(driver, { id = randomUUID(), ...overrides } = {}) {
  return driver.put(`/alerts/${id}`, {
    reason: 'breakdown',
    note: '',
    photoUrls: [],
    jobId: null,
    vehicleId: null,
    reportedAt: new Date().toISOString(),
    ...overrides,
  });
}
