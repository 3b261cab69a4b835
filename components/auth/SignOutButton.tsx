import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useUnsyncedItems } from '@/hooks/sync/useSyncStatus';
import { useRuntime } from '@/hooks/useRuntime';
import { useSaveAction } from '@/hooks/useSaveAction';
import { formatCount } from '@/utils/textFormat';

export function SignOutButton(): ReactNode {
  const signOut = useSaveAction(useRuntime().sessions.signOut);
  const unsyncedCount = useUnsyncedItems().length;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="outline"
        icon="log-out-outline"
        label="Sign out"
        onPress={unsyncedCount > 0 ? () => setIsConfirming(true) : signOut}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`${formatCount(unsyncedCount, 'record')} not synced`}
          message="The office won't have this work until you next sign in on this phone."
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
