import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/session/useSession';
import { describeError } from '@/services/api/errors';
import { issueAccountLink } from '@/services/api/generated/api';
import type { User } from '@/services/api/generated/api.schemas';
import { showToast } from '@/utils/toast';
import { LinkMessageCard, ShareLinkButton } from './AccountLinkMessage';

/** Issues a new invite, or a password-reset link for a user who has joined. */
export function IssueLinkButton({ user }: { user: User }): ReactNode {
  const { api } = useSession();
  const {
    data: link,
    isPending,
    mutate,
    reset,
  } = useMutation({
    mutationFn: () => issueAccountLink(user.id, api),
    onError: (error) => showToast('danger', "Couldn't make a link", describeError(error)),
  });

  return (
    <>
      <Button
        icon={user.joinedAt ? 'key-outline' : 'paper-plane-outline'}
        label={user.joinedAt ? 'Send a reset link' : 'Resend invite'}
        isBusy={isPending}
        onPress={mutate}
      />
      {link && (
        <Sheet title={user.joinedAt ? 'Password reset link' : 'New invite link'} onClose={reset}>
          <Text color="muted">
            Send it only to {user.name}. Any earlier link of theirs has stopped working.
          </Text>
          <LinkMessageCard user={user} link={link} />
          <ShareLinkButton user={user} link={link} />
        </Sheet>
      )}
    </>
  );
}
