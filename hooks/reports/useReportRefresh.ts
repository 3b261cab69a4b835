import { useEffect } from 'react';
import type { OutboxItem } from '@/services/sync/outboxItem';
import { useSession } from '../session/useSession';

function hasPendingItems({ items }: { items: OutboxItem[] }): boolean {
  return items.some((item) => !item.failure);
}

/** Reloads reports and fetched jobs once the user's writes, such as a correction, have synced. */
export function useReportRefresh(): void {
  const { outbox, queryClient } = useSession();
  useEffect(
    () =>
      outbox.store.subscribe((state, previousState) => {
        if (hasPendingItems(previousState) && !hasPendingItems(state)) {
          void queryClient.invalidateQueries({ queryKey: ['report'] });
          void queryClient.invalidateQueries({ queryKey: ['job'] });
        }
      }),
    [outbox, queryClient],
  );
}
