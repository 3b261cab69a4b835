import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { PasswordField } from '@/components/auth/PasswordField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/ItemRow';
import { useSession } from '@/hooks/session/useSession';
import { describeError } from '@/services/api/errors';
import { verifyPassword } from '@/services/api/generated/api';

const passwordSchema = z.object({ password: z.string().min(1, 'Enter your password') });

interface PasswordStepProps {
  onAccepted: () => void;
  onCancel: () => void;
}

export function PasswordStep({ onAccepted, onCancel }: PasswordStepProps): ReactNode {
  const { api } = useSession();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(passwordSchema),
  });

  const submitPassword = handleSubmit(async (values) => {
    try {
      await verifyPassword(values, api);
      onAccepted();
    } catch (error) {
      setError('password', { message: describeError(error) });
    }
  });

  return (
    <Card>
      <ItemRow
        icon="key-outline"
        title="Reset your PIN"
        detail="Enter the password that you sign in with. This needs signal."
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        // Autofill would let whoever holds the phone reset the PIN.
        autoComplete="off"
        onSubmitEditing={() => void submitPassword()}
      />
      <Button
        label="Reset PIN"
        isBusy={formState.isSubmitting}
        onPress={() => void submitPassword()}
      />
      <Button size="compact" variant="text" label="Back to the keypad" onPress={onCancel} />
    </Card>
  );
}
