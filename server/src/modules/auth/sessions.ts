import { randomUUID } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { sessions } from '../../db/schema/index.ts';
import type { Clock, Dependencies } from '../../dependencies.ts';
import { MS_PER_DAY } from '../../domain/time.ts';
import { ApiError } from '../../http/errors.ts';
import { loadCaller } from '../access/caller.ts';
import { runCompanyTransaction } from '../sync/changeLog.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';
import { generateOpaqueToken, hashOpaqueToken } from './opaqueTokens.ts';
import { isPasswordCurrent, type VerifiedUser } from './passwords.ts';
import { openAttemptCounter } from './rateLimits.ts';
import type { AuthSession } from './schemas.ts';

const SESSION_IDLE_DAYS = 90;

function calculateSessionExpiry(clock: Clock): string {
  return new Date(clock.now().getTime() + SESSION_IDLE_DAYS * MS_PER_DAY).toISOString();
}

async function buildAuthSession(
  dependencies: Dependencies,
  sessionId: string,
  refreshToken: string,
): Promise<AuthSession> {
  const caller = await loadCaller(dependencies, sessionId);
  const scope = { db: dependencies.db, caller };
  return {
    accessToken: await dependencies.accessTokens.sign(sessionId),
    refreshToken,
    licenceStatus: caller.licenceStatus,
    user: await loadVisibleRecord(scope, 'users', caller.userId),
    company: await loadVisibleRecord(scope, 'companies', caller.companyId),
  };
}

export async function createSession(
  dependencies: Dependencies,
  user: VerifiedUser,
): Promise<AuthSession> {
  const sessionId = randomUUID();
  const refreshToken = generateOpaqueToken();
  await runCompanyTransaction(dependencies.db, user.companyId, async (transaction) => {
    if (!(await isPasswordCurrent(transaction, user))) {
      throw new ApiError('invalid_credentials', 'The password changed during the request');
    }
    await transaction.db.insert(sessions).values({
      id: sessionId,
      companyId: user.companyId,
      userId: user.id,
      refreshTokenHash: hashOpaqueToken(refreshToken),
      expiresAt: calculateSessionExpiry(dependencies.clock),
    });
  });
  return buildAuthSession(dependencies, sessionId, refreshToken);
}

/** The refresh token is not rotated, so a response lost on a weak signal signs nobody out. */
export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<AuthSession> {
  const { db, clock } = dependencies;
  const [session] = await db
    .update(sessions)
    .set({ expiresAt: calculateSessionExpiry(clock) })
    .where(
      and(
        eq(sessions.refreshTokenHash, hashOpaqueToken(refreshToken)),
        gt(sessions.expiresAt, clock.now().toISOString()),
      ),
    )
    .returning({ id: sessions.id });
  if (!session) throw new ApiError('invalid_token', 'refreshToken is unknown or expired');
  await openAttemptCounter(dependencies, 'refreshBySession', session.id).consume();
  return buildAuthSession(dependencies, session.id, refreshToken);
}

/** The recorded change makes the session's socket re-check its access, which closes it. */
export async function deleteSession({ db }: Dependencies, refreshToken: string): Promise<void> {
  const session = await db.query.sessions.findFirst({
    where: eq(sessions.refreshTokenHash, hashOpaqueToken(refreshToken)),
  });
  if (!session) return;
  await runCompanyTransaction(db, session.companyId, async (transaction) => {
    await transaction.db.delete(sessions).where(eq(sessions.id, session.id));
    transaction.recordChange('users', session.userId, [session.userId]);
  });
}
