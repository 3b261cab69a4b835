import type { UserRole } from '../../domain/accounts.ts';
import type { CompanyTransaction } from '../sync/changeLog.ts';

/** Drivers sync themselves and the allocators. `roles` are the user's before and after the change. */
export function recordUserChange(
  transaction: CompanyTransaction,
  userId: string,
  roles: UserRole[],
): void {
  transaction.recordChange('users', userId, roles.includes('allocator') ? 'allDrivers' : [userId]);
}
