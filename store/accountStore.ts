import { createStore, type StoreApi } from 'zustand';
import type { AuthSession } from '@/services/api/generated/api.schemas';

export type Account = Pick<AuthSession, 'user' | 'company' | 'licenceStatus'>;
export type AccountStore = StoreApi<Account>;

export function createAccountStore({ user, company, licenceStatus }: Account): AccountStore {
  return createStore(() => ({ user, company, licenceStatus }));
}
