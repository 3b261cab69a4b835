import { shallow } from 'zustand/shallow';
import { hasErrorCode } from '@/services/api/errors';
import type { Account } from '@/store/accountStore';
import { showSaveFailure } from '@/utils/toast';
import type { Session } from './session';
import { saveAccount } from './storedSignIn';

/** Keeps the stored user, company and licence status in step with what sync learns. */
export function startAccountUpdates({
  services,
  accountStore,
  recordsStore,
  syncStatusStore,
  signal,
}: Session): void {
  function updateAccount(change: Partial<Account>): void {
    const account = { ...accountStore.getState(), ...change };
    if (signal.aborted || shallow(account, accountStore.getState())) return;
    accountStore.setState(account);
    saveAccount(services, account).catch(showSaveFailure);
  }

  recordsStore.subscribe(({ records }) => {
    const { user, company } = accountStore.getState();
    updateAccount({
      user: records.users[user.id] ?? user,
      company: records.companies[company.id] ?? company,
    });
  });

  syncStatusStore.subscribe((status, previous) => {
    if (hasErrorCode(status.pullError, 'licence_suspended'))
      updateAccount({ licenceStatus: 'suspended' });
    else if (status.lastSyncedAt !== previous.lastSyncedAt)
      updateAccount({ licenceStatus: 'active' });
  });
}
