import { hash, verify } from '@node-rs/argon2';
import { matchRecord } from '../../db/companyRecords.ts';
import { users } from '../../db/schema/index.ts';
import { ApiError } from '../../http/errors.ts';
import type { RequestScope } from '../../http/router.ts';
import { runCompanyTransaction } from '../sync/changeLog.ts';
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

export async function assertCallerPassword(scope: RequestScope, password: string): Promise<void> {
  const { companyId, userId } = scope.caller;
  const counter = openAttemptCounter(scope, 'passwordCheckByUser', `${companyId} ${userId}`);
  await counter.consume();
  const user = await scope.db.query.users.findFirst({
    where: matchRecord(users, companyId, userId),
  });
  if (!(await matchesPassword(user?.passwordHash, password))) {
    throw new ApiError('wrong_password', 'The current password is incorrect');
  }
  await counter.reset();
}

/** Ends every session of the caller except the one that made the request. */
export async function changePassword(
  scope: RequestScope,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { companyId, userId, sessionId } = scope.caller;
  await assertCallerPassword(scope, currentPassword);
  const passwordHash = await hash(newPassword);
  await runCompanyTransaction(scope.db, companyId, async (transaction) => {
    await transaction.db
      .update(users)
      .set({ passwordHash })
      .where(matchRecord(users, companyId, userId));
    const now = scope.clock.now().toISOString();
    await revokeAccess(transaction, { userId, now, keptSessionId: sessionId });
  });
}
