import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useUnsyncedItems } from '@/hooks/sync/useSyncStatus';
import { useRuntime } from '@/hooks/useRuntime';
import { useSaveAction } from '@/hooks/useSaveAction';
import { SignOutDialog } from './SignOutDialog';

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
        <SignOutDialog
          unsyncedCount={unsyncedCount}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
