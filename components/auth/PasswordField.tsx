import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/server/src/domain/accounts';

interface PasswordFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** States the length rule, and lets a password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: PasswordFieldProps<Values, Output>): ReactNode {
  return (
    <FormTextField
      icon={isNew ? 'key-outline' : 'lock-closed-outline'}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      secureTextEntry
      maxLength={MAX_PASSWORD_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      {...props}
    />
  );
}
