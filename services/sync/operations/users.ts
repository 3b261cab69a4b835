import { saveUser, setUserArchived, updateUserSettings } from '@/services/api/generated/api';
import type { UserProfile, UserSettings } from '@/services/api/generated/api.schemas';
import type { OutboxOperation } from './operation';

const userSettings: OutboxOperation<{ id: string; settings: UserSettings }> = {
  kind: 'edit',
  send: ({ id, settings }, api) => updateUserSettings({ mutationId: id, settings }, api),
  apply({ settings }, records, userId) {
    const user = records.users[userId];
    return { users: user && [{ ...user, ...settings }] };
  },
  // Not the user's id: a held setting must not hold back the records that refer to the user.
  getRecordIds: () => ({ writes: ['userSettings'] }),
  describe: () => ({ icon: 'settings-outline', title: 'Settings changed' }),
};

const userProfile: OutboxOperation<{ id: string; userId: string; profile: UserProfile }> = {
  kind: 'edit',
  send: ({ id, userId, profile }, api) => saveUser(userId, { mutationId: id, profile }, api),
  apply({ userId, profile }, records) {
    const user = records.users[userId];
    return { users: user && [{ ...user, ...profile }] };
  },
  getRecordIds: ({ userId }) => ({ writes: [`userProfile.${userId}`] }),
  describe: ({ profile }) => ({
    icon: 'person-outline',
    title: 'User changed',
    detail: profile.name,
  }),
};

const userArchival: OutboxOperation<{ id: string; userId: string; archivedAt: string | null }> = {
  kind: 'edit',
  send: ({ id, userId, archivedAt }, api) =>
    setUserArchived(userId, { mutationId: id, isArchived: archivedAt !== null }, api),
  apply({ userId, archivedAt }, records) {
    const user = records.users[userId];
    return { users: user && [{ ...user, archivedAt }] };
  },
  // Independent of the profile, so that a refused edit never delays the end of a user's access.
  getRecordIds: ({ userId }) => ({ writes: [userId] }),
  describe: ({ userId, archivedAt }, records) => ({
    icon: 'archive-outline',
    title: archivedAt ? 'User archived' : 'User restored',
    detail: records.users[userId]?.name,
  }),
};

export const userOperations = { userSettings, userProfile, userArchival };
