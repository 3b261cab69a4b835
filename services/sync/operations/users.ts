import { setUserArchived, updateUserSettings } from '@/services/api/generated/api';
import type { UserSettings } from '@/services/api/generated/api.schemas';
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

const userArchival: OutboxOperation<{ id: string; userId: string; archivedAt: string | null }> = {
  kind: 'edit',
  send: ({ id, userId, archivedAt }, api) =>
    setUserArchived(userId, { mutationId: id, isArchived: archivedAt !== null }, api),
  apply({ userId, archivedAt }, records) {
    const user = records.users[userId];
    return { users: user && [{ ...user, archivedAt }] };
  },
  getRecordIds: ({ userId }) => ({ writes: [userId] }),
  describe: ({ userId, archivedAt }, records) => ({
    icon: 'archive-outline',
    title: archivedAt ? 'User archived' : 'User restored',
    detail: records.users[userId]?.name,
  }),
};

export const userOperations = { userSettings, userArchival };
