import { useStore } from 'zustand';
import type { Company, User } from '@/services/api/generated/api.schemas';
import { useSession } from './useSession';

export function useCurrentUser(): User {
  return useStore(useSession().accountStore, (account) => account.user);
}

export function useCompany(): Company {
  return useStore(useSession().accountStore, (account) => account.company);
}

export function useTimeZone(): string {
  return useStore(useSession().accountStore, (account) => account.company.timeZone);
}
