import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { LinkEntryScreen } from '@/components/auth/LinkEntryScreen';
import { LinkErrorScreen } from '@/components/auth/LinkErrorScreen';
import { SetPasswordScreen } from '@/components/auth/SetPasswordScreen';
import { Button } from '@/components/ui/Button';
import { useInvitePreview } from '@/hooks/session/useInvitePreview';
import { useColors } from '@/hooks/useTheme';
import { goBack } from '@/utils/navigation';

function setToken(token: string): void {
  router.setParams({ token });
}

/** Opens invite and password-reset links, whether or not someone is signed in. */
export default function InviteRoute(): ReactNode {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const colors = useColors();
  const { data: invite, error, refetch } = useInvitePreview(token);

  if (!token) return <LinkEntryScreen onSubmit={setToken} />;
  if (invite) return <SetPasswordScreen token={token} invite={invite} />;
  if (error) {
    return (
      <LinkErrorScreen
        error={error}
        onRetry={() => void refetch()}
        onChangeLink={() => setToken('')}
      />
    );
  }
  return (
    <AuthScreen title="Checking your link">
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primaryText} />
      <Button size="compact" variant="text" label="Cancel" onPress={goBack} />
    </AuthScreen>
  );
}
