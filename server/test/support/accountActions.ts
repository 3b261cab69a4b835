/** User and link requests, shared by the server's and the app's tests. */

import { randomUUID } from 'node:crypto';
import { extractLinkToken } from '../../src/domain/accountLinks.ts';
import { requireSuccess } from './apiClient.ts';

export function buildProfile(overrides = {}) {
  const email = `${randomUUID()}@example.com`;
  return { name: 'Driver Three', email, role: 'driver', isAdmin: false, ...overrides };
}

export function saveUser(admin, userId, profile) {
  return admin.put(`/users/${userId}`, { mutationId: randomUUID(), profile });
}

export function setUserArchived(admin, userId, isArchived) {
  return admin.put(`/users/${userId}/archival`, { mutationId: randomUUID(), isArchived });
}

export async function issueLink(admin, userId) {
  const { url } = requireSuccess(await admin.post(`/users/${userId}/links`));
  return { url, token: extractLinkToken(url) };
}

/** Returns the new user's id and profile, with their link's url and token. */
export async function inviteUser(admin, overrides = {}) {
  const id = randomUUID();
  const profile = buildProfile(overrides);
  requireSuccess(await saveUser(admin, id, profile));
  return { id, ...profile, ...(await issueLink(admin, id)) };
}
