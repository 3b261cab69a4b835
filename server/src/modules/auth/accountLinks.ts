import { hash } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import type { Database, DatabasePool } from '../../db/client.ts';
import { matchRecord } from '../../db/companyRecords.ts';
import { accountLinks, companies, users } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildAccountLink, LINK_LIFETIME_DAYS } from '../../domain/accountLinks.ts';
import { MS_PER_DAY } from '../../domain/time.ts';
import { ApiError } from '../../http/errors.ts';
import { runCompanyTransaction } from '../sync/changeLog.ts';
import { recordUserChange } from '../users/audience.ts';
import { generateLinkToken, hashOpaqueToken } from './opaqueTokens.ts';
import { expireAccountLinks, revokeAccess } from './revocation.ts';
import type { AccountLink, AuthSession, InviteAcceptance, InvitePreview } from './schemas.ts';
import { createSession } from './sessions.ts';

/** Issues an invite or password-reset link, which replaces the user's earlier links. */
export async function issueAccountLink(
  db: DatabasePool,
  { companyId, userId, issuerId }: { companyId: string; userId: string; issuerId?: string },
  now: Date,
): Promise<AccountLink> {
  const token = generateLinkToken();
  const expiresAt = new Date(now.getTime() + LINK_LIFETIME_DAYS * MS_PER_DAY).toISOString();

  await runCompanyTransaction(db, companyId, async (transaction) => {
    const user = await transaction.db.query.users.findFirst({
      where: matchRecord(users, companyId, userId),
    });
    if (!user || user.archivedAt) {
      throw new ApiError('not_found', `No active user has id ${userId}`);
    }
    await expireAccountLinks(transaction, 'userId', userId, now.toISOString());
    await transaction.db
      .insert(accountLinks)
      .values({ tokenHash: hashOpaqueToken(token), companyId, userId, issuerId, expiresAt });
  });
  return { url: buildAccountLink(token), expiresAt };
}

interface LinkOwner {
  user: typeof users.$inferSelect;
  companyName: string;
}

/** Throws unless the link can still be used. */
async function loadLinkOwner(db: Database, token: string, now: Date): Promise<LinkOwner> {
  const [row] = await db
    .select({ link: accountLinks, user: users, companyName: companies.name })
    .from(accountLinks)
    .innerJoin(
      users,
      and(eq(users.companyId, accountLinks.companyId), eq(users.id, accountLinks.userId)),
    )
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(eq(accountLinks.tokenHash, hashOpaqueToken(token)));
  if (!row) throw new ApiError('not_found', 'token is unknown');
  const { usedAt, expiresAt } = row.link;
  if (usedAt) throw new ApiError('link_used', `token was used at ${usedAt}`);
  if (expiresAt <= now.toISOString()) {
    throw new ApiError('link_expired', `token expired at ${expiresAt}`);
  }
  return row;
}

export async function previewInvite(
  { db, clock }: Dependencies,
  token: string,
): Promise<InvitePreview> {
  const { user, companyName } = await loadLinkOwner(db, token, clock.now());
  return { name: user.name, email: user.email, companyName, isReset: user.joinedAt !== null };
}

/** Sets the password of the link's user, ends their other sessions and signs them in. */
export async function acceptInvite(
  dependencies: Dependencies,
  { token, password }: InviteAcceptance,
): Promise<AuthSession> {
  const { db, clock } = dependencies;
  const { user } = await loadLinkOwner(db, token, clock.now());
  const passwordHash = await hash(password);

  await runCompanyTransaction(db, user.companyId, async (transaction) => {
    // Checked again under the company lock, so that only one of two concurrent requests succeeds.
    const { role, joinedAt } = (await loadLinkOwner(transaction.db, token, clock.now())).user;
    const now = clock.now().toISOString();
    await transaction.db
      .update(accountLinks)
      .set({ usedAt: now })
      .where(eq(accountLinks.tokenHash, hashOpaqueToken(token)));
    await transaction.db
      .update(users)
      .set({ passwordHash, joinedAt: joinedAt ?? now })
      .where(matchRecord(users, user.companyId, user.id));
    await revokeAccess(transaction, { userId: user.id, now });
    recordUserChange(transaction, user.id, [role]);
  });
  return createSession(dependencies, { ...user, passwordHash });
}
