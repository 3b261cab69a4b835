import { randomUUID } from 'node:crypto';
import { buildProfile } from '../../support/accountActions.ts';
import { ACCEPTED, ADMIN_ONLY, ADMIN_RECORD, ANY_USER, PUBLIC } from '../policies.ts';

export const accountRows = {
  getHealth: { ...PUBLIC, buildRequest: () => ({}) },
  signIn: {
    ...PUBLIC,
    archived: 401,
    buildRequest: ({ company: { driver } }) => ({
      json: { email: driver.email, password: driver.password },
    }),
  },
  refreshSession: {
    ...PUBLIC,
    archived: 401,
    buildRequest: ({ clients }) => ({ json: { refreshToken: clients.driver.refreshToken } }),
  },
  signOut: {
    ...PUBLIC,
    buildRequest: ({ clients }) => ({ json: { refreshToken: clients.driver.refreshToken } }),
  },
  previewInvite: {
    ...PUBLIC,
    archived: 410,
    buildRequest: ({ invite }) => ({ json: { token: invite.token } }),
  },
  acceptInvite: {
    ...PUBLIC,
    archived: 410,
    buildRequest: ({ invite }) => ({ json: { token: invite.token, password: 'new-password' } }),
  },
  verifyPassword: {
    ...ANY_USER,
    buildRequest: ({ company }) => ({ json: { password: company.driver.password } }),
  },
  changePassword: {
    ...ANY_USER,
    buildRequest: ({ company }) => ({
      json: { currentPassword: company.driver.password, newPassword: 'new-password' },
    }),
  },
  updateUserSettings: {
    ...ANY_USER,
    suspended: ACCEPTED,
    buildRequest: () => ({
      json: { mutationId: randomUUID(), settings: { navPref: 'waze', voiceOn: false } },
    }),
  },
  saveUser: {
    ...ADMIN_ONLY,
    buildRequest: ({ invite }) => ({
      params: { userId: invite.id },
      json: { mutationId: randomUUID(), profile: buildProfile() },
    }),
  },
  setUserArchived: {
    ...ADMIN_RECORD,
    buildRequest: ({ company }) => ({
      params: { userId: company.driver.id },
      json: { mutationId: randomUUID(), isArchived: true },
    }),
  },
  issueAccountLink: {
    ...ADMIN_RECORD,
    buildRequest: ({ company }) => ({ params: { userId: company.driver.id } }),
  },
};
