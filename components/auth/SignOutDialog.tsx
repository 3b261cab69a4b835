import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatCount } from '@/utils/textFormat';

interface SignOutDialogProps {
  unsyncedCount: number;
  onConfirm: () => void;
  onClose: () => void;
}

export function SignOutDialog({ unsyncedCount, ...handlers }: SignOutDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title={`${formatCount(unsyncedCount, 'record')} not synced`}
      message="The office won't have this work until the same account next signs in on this phone."
      confirmLabel="Sign out anyway"
      cancelLabel="Stay signed in"
      {...handlers}
    />
  );
}
