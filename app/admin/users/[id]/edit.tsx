import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AdminFormScreen } from '@/components/admin/AdminFormScreen';
import { MissingRecordScreen } from '@/components/admin/MissingRecordScreen';
import { Banner } from '@/components/ui/Banner';
import { IdentityFields, RoleFields } from '@/components/users/UserFields';
import { useAdminForm } from '@/hooks/admin/useAdminForm';
import { useRecord, useRecordList } from '@/hooks/sync/useRecords';
import { useDriverReleaseNotice } from '@/hooks/users/useDriverReleaseNotice';
import { isLastAdmin, normaliseEmail } from '@/server/src/domain/accounts';
import { convertUserToForm, createUserSchema } from '@/services/admin/userForm';
import type { User } from '@/services/api/generated/api.schemas';

function UserEditor({ user }: { user: User }): ReactNode {
  const users = useRecordList('users');
  const { form, ...actions } = useAdminForm({
    entity: 'userSave',
    recordId: user.id,
    record: user,
    storedValues: convertUserToForm(user),
    convertToForm: convertUserToForm,
    schema: createUserSchema(users, user.id),
    savedMessage: 'User saved',
  });
  const [role, email] = useWatch({ control: form.control, name: ['role', 'email'] });
  const isRoleFixed = isLastAdmin(user.id, users);
  const releaseNotice = useDriverReleaseNotice(user.id);

  return (
    <AdminFormScreen title={`Edit ${user.name}`} saveLabel="Save user" {...actions}>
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
      {!user.joinedAt && normaliseEmail(email) !== user.email && (
        <Banner
          tone="warning"
          icon="unlink-outline"
          title="Their invite link will stop working"
          message="Resend the invite after you save the new email."
        />
      )}
    </AdminFormScreen>
  );
}

export default function EditUserRoute(): ReactNode {
  const user = useRecord('users', useLocalSearchParams<{ id: string }>().id);
  return user ? <UserEditor user={user} /> : <MissingRecordScreen entityType="users" />;
}
