import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/utils/navigation';
import { LinkMessageCard, ShareLinkButton, type IssuedLink } from './AccountLinkMessage';

export function InviteReadyScreen({ user, link }: IssuedLink): ReactNode {
  return (
    <Screen
      header={<StackHeader title="Invite user" onClose={goBack} />}
      footer={<ShareLinkButton user={user} link={link} />}
    >
      <EmptyState
        animated
        tone="success"
        icon="paper-plane-outline"
        title="Invite ready to send"
        message={`Share it with ${user.name} by text or email.`}
      />
      <LinkMessageCard user={user} link={link} />
      <Button size="compact" variant="outline" label="Done" onPress={goBack} />
    </Screen>
  );
}
