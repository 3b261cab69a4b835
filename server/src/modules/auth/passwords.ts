import { hash, verify } from '@node-rs/argon2';
import { matchRecord } from '../../db/companyRecords.ts';
import { users } from '../../db/schema/index.ts';
import { ApiError } from '../../http/errors.ts';
import type { RequestScope } from '../../http/router.ts';
import { runCompanyTransaction, type CompanyTransaction } from '../sync/changeLog.ts';
import { openAttemptCounter } from './rateLimits.ts';
import { revokeAccess } from './revocation.ts';
import type { PasswordChange } from './schemas.ts';

export async function matchesPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  // Hash anyway, so that the response time does not reveal whether the account exists.
  await hash(password);
  return false;
}

export interface VerifiedUser {
  companyId: string;
  id: string;
  /** The hash that the request's password matched. */
  passwordHash: string | null;
}

/** Hashing runs outside the company lock, so a reset or an archival may have committed since. */
export async function isPasswordCurrent(
  { db }: CompanyTransaction,
  { companyId, id, passwordHash }: VerifiedUser,
): Promise<boolean> {
  const user = await db.query.users.findFirst({ where: matchRecord(users, companyId, id) });
  return user?.passwordHash === passwordHash && user.archivedAt === null;
}

export async function verifyCallerPassword(
  scope: RequestScope,
  password: string,
): Promise<VerifiedUser> {
  const { companyId, userId } = scope.caller;
  const counter = openAttemptCounter(scope, 'passwordCheckByUser', `${companyId} ${userId}`);
  await counter.consume();
  const user = await scope.db.query.users.findFirst({
    where: matchRecord(users, companyId, userId),
  });
  if (!user || !(await matchesPassword(user.passwordHash, password))) {
    throw new ApiError('wrong_password', 'The current password is incorrect');
  }
  await counter.reset();
  return user;
}

/** Ends every session of the caller except the one that made the request. */
export async function changePassword(
  scope: RequestScope,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { companyId, userId, sessionId } = scope.caller;
  const user = await verifyCallerPassword(scope, currentPassword);
  const passwordHash = await hash(newPassword);
  await runCompanyTransaction(scope.db, companyId, async (transaction) => {
    if (!(await isPasswordCurrent(transaction, user))) {
      throw new ApiError('wrong_password', 'The current password changed during the request');
    }
    await transaction.db
      .update(users)
      .set({ passwordHash })
      .where(matchRecord(users, companyId, userId));
    const now = scope.clock.now().toISOString();
    await revokeAccess(transaction, { userId, now, keptSessionId: sessionId });
  });
}
