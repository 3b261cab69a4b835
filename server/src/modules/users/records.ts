import { and, eq, or } from 'drizzle-orm';
import { getRecordColumns } from '../../db/companyRecords.ts';
import { users } from '../../db/schema/index.ts';
import {
  matchSelection,
  restrictDriver,
  type ReadScope,
  type Selection,
} from '../sync/selection.ts';
import type { User } from './schemas.ts';

const { passwordHash, ...userColumns } = getRecordColumns(users);

/** A driver sees their own account and the allocators'. */
export function loadUsers({ db, caller }: ReadScope, selection: Selection): Promise<User[]> {
  const isVisible = restrictDriver(
    caller,
    or(eq(users.id, caller.userId), eq(users.role, 'allocator')),
  );
  return db
    .select(userColumns)
    .from(users)
    .where(and(matchSelection(users, caller, selection), isVisible));
}
