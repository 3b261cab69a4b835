import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { extractLinkToken } from '@/server/src/domain/accountLinks';
import { goBack } from '@/utils/navigation';
import { AuthScreen } from './AuthScreen';

const linkEntrySchema = z.object({
  token: z
    .string()
    .trim()
    .min(1, 'Paste the link that you were sent')
    .transform(extractLinkToken)
    .pipe(z.string("There's no complete Tareline link in that. Copy the whole message again.")),
});

export function LinkEntryScreen({ onSubmit }: { onSubmit: (token: string) => void }): ReactNode {
  const { control, handleSubmit } = useForm({
    defaultValues: { token: '' },
    resolver: zodResolver(linkEntrySchema),
  });
  const submitForm = handleSubmit(({ token }) => onSubmit(token));

  return (
    <AuthScreen title="Paste your link">
      <Text variant="bodyLarge" color="muted">
        Copy the invite or reset link from your office. The whole message is fine.
      </Text>
      <FormTextField
        control={control}
        name="token"
        label="Link"
        multiline
        maxLength={undefined}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label="Continue" onPress={() => void submitForm()} />
      <Button size="compact" variant="text" label="Cancel" onPress={goBack} />
    </AuthScreen>
  );
}
