import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/ItemRow';
import { LinkCard } from '@/components/ui/LinkCard';
import { useCurrentUser } from '@/hooks/session/useAccount';
import { useUnsyncedItems } from '@/hooks/sync/useSyncStatus';
import { useServices } from '@/hooks/useRuntime';
import { formatCount } from '@/utils/textFormat';

export function SettingsContent(): ReactNode {
  const { SettingsExtension } = useServices();
  const user = useCurrentUser();
  const unsyncedCount = useUnsyncedItems().length;
  return (
    <>
      <Card padding="md">
        <ItemRow icon="person-outline" title={user.name} detail={user.email} />
      </Card>
      <LinkCard
        icon="sync-outline"
        title="Sync"
        detail={
          unsyncedCount > 0
            ? `${formatCount(unsyncedCount, 'record')} not synced`
            : 'Everything is synced'
        }
        onPress={() => router.push('/sync')}
      />
      {SettingsExtension && <SettingsExtension />}
      <SignOutButton />
    </>
  );
}
