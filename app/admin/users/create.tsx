import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { InviteReadyScreen } from '@/components/users/InviteReadyScreen';
import { IdentityFields, RoleFields } from '@/components/users/UserFields';
import { useSession } from '@/hooks/session/useSession';
import { useRecord, useRecordList } from '@/hooks/sync/useRecords';
import { useDraftAutosave } from '@/hooks/useDraft';
import { BLANK_USER_FORM, createUserSchema } from '@/services/admin/userForm';
import { describeError, hasErrorCode } from '@/services/api/errors';
import { issueAccountLink, saveUser } from '@/services/api/generated/api';
import type { AccountLink, UserProfile } from '@/services/api/generated/api.schemas';
import { generateId } from '@/utils/ids';

const DRAFT_KEY = 'userInvite';

export default function InviteUserRoute(): ReactNode {
  const { api, drafts, recordCache } = useSession();
  // One id for every submission, so a retry after a lost response updates the same user.
  const [userId] = useState(generateId);
  const form = useForm({
    defaultValues: drafts.read<UserProfile>(DRAFT_KEY) ?? BLANK_USER_FORM,
    resolver: zodResolver(createUserSchema(useRecordList('users'), userId)),
  });
  useDraftAutosave(DRAFT_KEY, form);
  const [link, setLink] = useState<AccountLink>();
  const user = useRecord('users', userId);
  const errorMessage = form.formState.errors.root?.message;

  const submitForm = form.handleSubmit(async (profile) => {
    try {
      const result = await saveUser(userId, { mutationId: generateId(), profile }, api);
      await recordCache.applyWriteResult(result);
      setLink(await issueAccountLink(userId, api));
      void drafts.remove(DRAFT_KEY);
    } catch (error) {
      const field = hasErrorCode(error, 'duplicate_email') ? 'email' : 'root';
      form.setError(field, { message: describeError(error) });
    }
  });

  if (user && link) return <InviteReadyScreen user={user} link={link} />;
  return (
    <Screen
      header={<StackHeader title="Invite user" />}
      footer={
        <Button
          icon="paper-plane-outline"
          label="Create invite"
          isBusy={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      {errorMessage !== undefined && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={errorMessage}
          message="What you've typed is kept for the next try."
        />
      )}
      <IdentityFields form={form} />
      <RoleFields form={form} />
    </Screen>
  );
}
