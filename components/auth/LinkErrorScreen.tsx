import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/constants/icons';
import { useSessionState } from '@/hooks/session/useSession';
import { LINK_LIFETIME_DAYS } from '@/server/src/domain/accountLinks';
import { ApiError, describeError } from '@/services/api/errors';
import type { ErrorCode } from '@/services/api/generated/api.schemas';
import { goBack } from '@/utils/navigation';
import { AuthScreen } from './AuthScreen';

interface LinkRefusal {
  title: string;
  icon: IconName;
  action: string;
  reason: string;
}

const LINK_REFUSALS: Partial<Record<ErrorCode, LinkRefusal>> = {
  link_expired: {
    title: 'This link has expired',
    icon: 'time-outline',
    action: 'Ask your office for a new one',
    reason: `A link lasts ${LINK_LIFETIME_DAYS} days, or until a newer one is sent.`,
  },
  link_used: {
    title: 'This link has been used',
    icon: 'checkmark-done-outline',
    action: 'Sign in with the password you chose',
    reason: "If that wasn't you, ask your office for a reset link now.",
  },
  not_found: {
    title: "This link doesn't work",
    icon: 'unlink-outline',
    action: 'Copy the whole message again',
    reason: "If it still doesn't work, ask your office for a new link.",
  },
};

interface LinkErrorScreenProps {
  error: Error;
  onRetry: () => void;
  onChangeLink: () => void;
}

export function LinkErrorScreen({ error, onRetry, onChangeLink }: LinkErrorScreenProps): ReactNode {
  const { session } = useSessionState();
  const refusal = error instanceof ApiError ? LINK_REFUSALS[error.code] : undefined;

  if (!refusal) {
    return (
      <AuthScreen title="Couldn't check your link">
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={describeError(error)}
          message="Trying again doesn't use up your link."
        />
        <Button icon="refresh" label="Retry" onPress={onRetry} />
        <Button size="compact" variant="text" label="Cancel" onPress={goBack} />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen title={refusal.title}>
      <Banner tone="warning" icon={refusal.icon} title={refusal.action} message={refusal.reason} />
      <Button label={session ? 'Back to Tareline' : 'Back to sign in'} onPress={goBack} />
      <Button size="compact" variant="text" label="Paste another link" onPress={onChangeLink} />
    </AuthScreen>
  );
}
