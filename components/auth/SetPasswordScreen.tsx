import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/ItemRow';
import { useSessionState } from '@/hooks/session/useSession';
import { useRuntime } from '@/hooks/useRuntime';
import { describeError } from '@/services/api/errors';
import { acceptInvite } from '@/services/api/generated/api';
import type { InvitePreview } from '@/services/api/generated/api.schemas';
import { isReceipt } from '@/services/sync/outboxItem';
import { goBack } from '@/utils/navigation';
import { newPasswordSchema } from '@/utils/passwordSchema';
import { AuthScreen } from './AuthScreen';
import { PasswordField } from './PasswordField';
import { SignOutDialog } from './SignOutDialog';

const formSchema = z.object({ password: newPasswordSchema });

interface SetPasswordScreenProps {
  token: string;
  invite: InvitePreview;
}

export function SetPasswordScreen({ token, invite }: SetPasswordScreenProps): ReactNode {
  const { sessions, publicApi } = useRuntime();
  const { session } = useSessionState();
  const currentUser = session?.accountStore.getState().user;
  const isSwitchingUser = currentUser !== undefined && currentUser.email !== invite.email;
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(formSchema),
  });
  const errorMessage = formState.errors.root?.message;

  const acceptLink = handleSubmit(async ({ password }) => {
    try {
      await sessions.begin(await acceptInvite({ token, password }, publicApi));
      router.replace('/');
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

  function submitForm(): void {
    const items = session?.outbox.store.getState().items.filter((item) => !isReceipt(item)) ?? [];
    if (isSwitchingUser && items.length > 0)
      void handleSubmit(() => setUnsyncedCount(items.length))();
    else void acceptLink();
  }

  return (
    <AuthScreen title={invite.isReset ? 'Choose a new password' : `Join ${invite.companyName}`}>
      <Card padding="md">
        <ItemRow icon="person-outline" title={invite.name} detail={invite.email} />
      </Card>
      {isSwitchingUser && (
        <Banner
          tone="info"
          icon="swap-horizontal-outline"
          title={`This signs ${currentUser.name} out of this phone`}
        />
      )}
      <PasswordField
        isNew
        control={control}
        name="password"
        label="New password"
        onSubmitEditing={submitForm}
      />
      {errorMessage !== undefined && (
        <Banner tone="danger" icon="alert-circle" title={errorMessage} />
      )}
      <Button label="Save and sign in" isBusy={formState.isSubmitting} onPress={submitForm} />
      <Button size="compact" variant="text" label="Cancel" onPress={goBack} />
      {unsyncedCount > 0 && (
        <SignOutDialog
          unsyncedCount={unsyncedCount}
          onConfirm={() => void acceptLink()}
          onClose={() => setUnsyncedCount(0)}
        />
      )}
    </AuthScreen>
  );
}
