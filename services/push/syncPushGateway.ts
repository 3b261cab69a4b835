import type { Session } from '@/services/session/session';
import type { Records } from '@/services/sync/records';
import { getLocalDate } from '@/utils/dateFormat';
import { listAlertPushMessages } from './alertPushMessages';
import { listJobPushMessages } from './jobPushMessages';
import { createPushEmitter, type PushGateway, type PushMessage } from './pushGateway';
import { listThreadPushMessages } from './threadPushMessages';

/** The gateway without a vendor: it turns what sync delivers into push messages. Its token is a userId. */
export function createSyncPushGateway(session: Session): PushGateway {
  const { recordCache, accountStore, services, signal } = session;
  const { emit, onMessage } = createPushEmitter();

  function listPushMessages(previous: Records, records: Records, userId: string): PushMessage[] {
    const { timeZone } = accountStore.getState().company;
    const today = getLocalDate(services.clock.now().toISOString(), timeZone);
    return [
      ...listJobPushMessages(previous, records, { userId, timeZone, today }),
      ...listAlertPushMessages(previous, records),
      ...listThreadPushMessages(previous, records, userId),
    ];
  }

  /** Null before the first sync, whose records are the baseline and are not announced. */
  function getSyncedRecords(): Records | null {
    return recordCache.isLoaded() ? recordCache.getRecords() : null;
  }

  function register(userId: string): void {
    let records = getSyncedRecords();
    const unsubscribe = recordCache.subscribe(() => {
      const previous = records;
      records = getSyncedRecords();
      if (previous && records) listPushMessages(previous, records, userId).forEach(emit);
    });
    signal.addEventListener('abort', unsubscribe);
  }

  return { register, onMessage };
}
