import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/hooks/session/useSession';
import { useSaveAction } from '@/hooks/useSaveAction';
import type { User } from '@/services/api/generated/api.schemas';
import { generateId } from '@/utils/ids';
import { showToast } from '@/utils/toast';

export function RestoreUserButton({ user }: { user: User }): ReactNode {
  const { outbox } = useSession();
  const restoreUser = useSaveAction(async () => {
    await outbox.enqueue('userArchival', { id: generateId(), userId: user.id, archivedAt: null });
    const nextStep = user.joinedAt ? 'Their password works again.' : 'Send them a new invite.';
    showToast('success', 'User restored', nextStep);
  });
  return <Button icon="arrow-undo-outline" label="Restore user" onPress={restoreUser} />;
}
