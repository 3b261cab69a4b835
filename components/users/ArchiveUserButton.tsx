import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSession } from '@/hooks/session/useSession';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useDriverReleaseNotice } from '@/hooks/users/useDriverReleaseNotice';
import { useSaveAction } from '@/hooks/useSaveAction';
import type { User } from '@/services/api/generated/api.schemas';
import { generateId } from '@/utils/ids';

export function ArchiveUserButton({ user }: { user: User }): ReactNode {
  const { outbox, services } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const isServerReachable = useSyncStatus('isServerReachable');
  const sentences = [
    isServerReachable
      ? "They'll be signed out at once."
      : "They'll be signed out when you're back online.",
    useDriverReleaseNotice(user.id),
    user.isAdmin && 'Invites and reset links that they sent will stop working.',
    'You can restore them later.',
  ];
  const archiveUser = useSaveAction(() =>
    outbox.enqueue('userArchival', {
      id: generateId(),
      userId: user.id,
      archivedAt: services.clock.now().toISOString(),
    }),
  );

  return (
    <>
      <Button
        size="compact"
        variant="dangerText"
        icon="archive-outline"
        label="Archive user"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Archive ${user.name}?`}
          message={sentences.filter(Boolean).join(' ')}
          confirmLabel="Archive"
          onConfirm={archiveUser}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
