import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ForgotPasswordButton } from '@/components/auth/ForgotPasswordButton';
import { PasswordField } from '@/components/auth/PasswordField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/session/useSession';
import { describeError, hasErrorCode } from '@/services/api/errors';
import { changePassword } from '@/services/api/generated/api';
import { buildNextFieldProps } from '@/utils/formFocus';
import { goBack } from '@/utils/navigation';
import { newPasswordSchema } from '@/utils/passwordSchema';
import { showToast } from '@/utils/toast';

const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password'),
  newPassword: newPasswordSchema,
});

/** Keeps no draft, because passwords must never reach the phone's storage. */
export default function PasswordRoute(): ReactNode {
  const { api } = useSession();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: zodResolver(passwordChangeSchema),
  });
  const errorMessage = formState.errors.root?.message;

  const submitForm = handleSubmit(async (passwordChange) => {
    try {
      await changePassword(passwordChange, api);
      showToast('success', 'Password changed');
      goBack();
    } catch (error) {
      const field = hasErrorCode(error, 'wrong_password') ? 'currentPassword' : 'root';
      setError(field, { message: describeError(error) });
    }
  });

  return (
    <Screen
      header={<StackHeader title="Change password" />}
      footer={
        <Button
          icon="checkmark"
          label="Save password"
          isBusy={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      {errorMessage !== undefined && (
        <Banner tone="danger" icon="alert-circle" title={errorMessage} />
      )}
      <Card>
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          {...buildNextFieldProps({ setFocus }, 'newPassword')}
        />
        <PasswordField
          isNew
          control={control}
          name="newPassword"
          label="New password"
          onSubmitEditing={() => void submitForm()}
        />
      </Card>
      <Banner
        tone="info"
        icon="phone-portrait-outline"
        title="Your other phones will be signed out"
        message="You stay signed in on this one."
      />
      <ForgotPasswordButton />
    </Screen>
  );
}
