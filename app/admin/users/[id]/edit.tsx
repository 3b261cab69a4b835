import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AdminFormScreen } from '@/components/admin/AdminFormScreen';
import { Banner } from '@/components/ui/Banner';
import { MissingUserScreen } from '@/components/users/MissingUserScreen';
import { IdentityFields, RoleFields } from '@/components/users/UserFields';
import { useSession } from '@/hooks/session/useSession';
import { useRecord, useRecordList } from '@/hooks/sync/useRecords';
import { useUnsyncedItems } from '@/hooks/sync/useSyncStatus';
import { useDriverReleaseNotice } from '@/hooks/users/useDriverReleaseNotice';
import { useUserForm } from '@/hooks/users/useUserForm';
import { useSaveAction } from '@/hooks/useSaveAction';
import { isLastAdmin } from '@/server/src/domain/accounts';
import type { User } from '@/services/api/generated/api.schemas';
import { hasEntity } from '@/services/sync/outboxItem';
import { generateId } from '@/utils/ids';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

function UserEditor({ user }: { user: User }): ReactNode {
  const { outbox, drafts } = useSession();
  // A refused edit holds back later ones, so the form reopens and replaces it.
  const refusedEdit = useUnsyncedItems()
    .filter((item) => hasEntity(item, 'userProfile'))
    .find((item) => item.failure && item.payload.userId === user.id);
  const draftKey = `userProfile.${user.id}`;
  const form = useUserForm(user.id, draftKey, refusedEdit?.payload.profile ?? user);
  const [hasRestoredDraft, setHasRestoredDraft] = useState(drafts.read(draftKey) !== undefined);
  const role = useWatch({ control: form.control, name: 'role' });
  const isRoleFixed = isLastAdmin(user.id, useRecordList('users'));
  const releaseNotice = useDriverReleaseNotice(user.id);

  const saveProfile = useSaveAction(
    form.handleSubmit(async (profile) => {
      const id = refusedEdit?.id ?? generateId();
      await outbox.enqueue('userProfile', { id, userId: user.id, profile });
      void drafts.remove(draftKey);
      showToast('success', 'User saved');
      goBack();
    }),
  );

  function discardDraft(): void {
    form.reset(user);
    setHasRestoredDraft(false);
    void drafts.remove(draftKey);
  }

  return (
    <AdminFormScreen
      title={`Edit ${user.name}`}
      saveLabel="Save user"
      saveForm={saveProfile}
      discardDraft={hasRestoredDraft ? discardDraft : null}
      refusalCode={refusedEdit?.failure?.code}
    >
      {isRoleFixed ? (
        <Banner
          tone="info"
          icon="shield-outline"
          title="You're the only admin"
          message="Your role can change once another admin has joined."
        />
      ) : (
        <RoleFields form={form} />
      )}
      {role !== user.role && releaseNotice !== '' && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title="They'll stop being a driver"
          message={releaseNotice}
        />
      )}
      <IdentityFields form={form} />
    </AdminFormScreen>
  );
}

export default function EditUserRoute(): ReactNode {
  const user = useRecord('users', useLocalSearchParams<{ id: string }>().id);
  return user ? <UserEditor user={user} /> : <MissingUserScreen />;
}
