import { and, eq, gt, ne } from 'drizzle-orm';
import { accountLinks, sessions } from '../../db/schema/index.ts';
import type { CompanyTransaction } from '../sync/changeLog.ts';

/** Expires the links that were issued for a user (`userId`) or by them (`issuerId`). */
export async function expireAccountLinks(
  { db, companyId }: CompanyTransaction,
  column: 'userId' | 'issuerId',
  userId: string,
  now: string,
): Promise<void> {
  await db
    .update(accountLinks)
    .set({ expiresAt: now })
    .where(
      and(
        eq(accountLinks.companyId, companyId),
        eq(accountLinks[column], userId),
        gt(accountLinks.expiresAt, now),
      ),
    );
}

interface Revocation {
  userId: string;
  now: string;
  keptSessionId?: string;
}

/** Ends the user's sessions and links. The recorded change makes their sockets re-check access. */
export async function revokeAccess(
  transaction: CompanyTransaction,
  { userId, now, keptSessionId }: Revocation,
): Promise<void> {
  await transaction.db
    .delete(sessions)
    .where(
      and(
        eq(sessions.companyId, transaction.companyId),
        eq(sessions.userId, userId),
        keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
      ),
    );
  await expireAccountLinks(transaction, 'userId', userId, now);
  transaction.recordChange('users', userId, [userId]);
}
