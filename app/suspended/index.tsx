import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCompany } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';

export default function SuspendedRoute(): ReactNode {
  const company = useCompany();
  const sync = useMutation({ mutationFn: useSession().syncNow });
  return (
    <Screen
      footer={
        <>
          <Button
            icon="refresh"
            label="Check again"
            isBusy={sync.isPending}
            onPress={sync.mutate}
          />
          <SignOutButton />
        </>
      }
    >
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title="Licence suspended"
        message={`The Tareline licence for ${company.name} isn't active. Ask your office to renew it. Work you've already recorded is still sent.`}
      />
    </Screen>
  );
}
