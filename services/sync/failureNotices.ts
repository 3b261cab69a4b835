import { ERROR_MESSAGES } from '@/constants/errorMessages';
import type { Session } from '@/services/session/session';
import { showToast } from '@/utils/toast';
import { getOperation } from './outboxItem';

/** Tells the user, on whichever screen is open, when the server refuses a queued write. */
export function startFailureNotices({ outbox, recordsStore }: Session): void {
  outbox.store.subscribe(({ items }, previous) => {
    for (const item of items) {
      if (!item.failure || previous.items.includes(item)) continue;
      const { title } = getOperation(item).describe(item.payload, recordsStore.getState().records);
      showToast('danger', `Not accepted: ${title}`, ERROR_MESSAGES[item.failure.code]);
    }
  });
}
