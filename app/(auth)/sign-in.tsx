import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { ForgotPasswordButton } from '@/components/auth/ForgotPasswordButton';
import { PasswordField } from '@/components/auth/PasswordField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { useRuntime } from '@/hooks/useRuntime';
import { describeError } from '@/services/api/errors';
import { signIn } from '@/services/api/generated/api';
import type { Credentials } from '@/services/api/generated/api.schemas';
import { buildNextFieldProps } from '@/utils/formFocus';

const credentialsSchema = z.object({
  email: z.string().trim().min(1, 'Enter your email'),
  password: z.string().min(1, 'Enter your password'),
});

export default function SignInRoute(): ReactNode {
  const { sessions, publicApi, services } = useRuntime();
  const { control, handleSubmit, setError, setFocus, reset, formState } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(credentialsSchema),
  });
  const errorMessage = formState.errors.root?.message;

  const submitForm = handleSubmit(async (credentials) => {
    try {
      await sessions.begin(await signIn(credentials, publicApi));
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

  function signInWith(credentials: Credentials): void {
    reset(credentials);
    void submitForm();
  }

  return (
    <AuthScreen title="Sign in">
      <FormTextField
        control={control}
        name="email"
        label="Email"
        icon="mail-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        {...buildNextFieldProps({ setFocus }, 'password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={() => void submitForm()}
      />
      {errorMessage !== undefined && (
        <Banner tone="danger" icon="alert-circle" title={errorMessage} />
      )}
      <Button label="Sign in" isBusy={formState.isSubmitting} onPress={() => void submitForm()} />
      <Row wrap gap="none" justify="space-between">
        <Button
          size="compact"
          variant="text"
          label="I have an invite"
          onPress={() => router.push('/invite')}
        />
        <ForgotPasswordButton />
      </Row>
      {services.SignInExtension && <services.SignInExtension onSignIn={signInWith} />}
    </AuthScreen>
  );
}
