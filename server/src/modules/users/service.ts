import { and, eq, isNull } from 'drizzle-orm';
import { matchRecord } from '../../db/companyRecords.ts';
import { jobs, shifts, unfinishedJobCondition, users } from '../../db/schema/index.ts';
import { isLastAdmin } from '../../domain/accounts.ts';
import { ApiError } from '../../http/errors.ts';
import { mergeDetails } from '../admin/mergeDetails.ts';
import { expireAccountLinks, revokeAccess } from '../auth/revocation.ts';
import { updateJob } from '../jobs/versions.ts';
import { endShift } from '../shifts/service.ts';
import type { Mutation } from '../sync/mutation.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';
import { recordUserChange } from './audience.ts';
import { loadUsers } from './records.ts';
import { userProfileSchema, type UserProfile, type UserSettings } from './schemas.ts';

/** An email identifies one user across all companies, because sign-in asks for no company. */
async function assertEmailAvailable(
  { db, companyId }: Mutation,
  userId: string,
  email: string,
): Promise<void> {
  const owner = await db.query.users.findFirst({ where: eq(users.email, email) });
  if (owner && (owner.companyId !== companyId || owner.id !== userId)) {
    throw new ApiError('duplicate_email', 'email belongs to another user');
  }
}

/** A former admin could otherwise take over an account with a link that they issued and kept. */
async function revokeAdminAccess(mutation: Mutation, userId: string): Promise<void> {
  const { db, companyId, now } = mutation;
  const admins = await db.query.users.findMany({
    where: and(eq(users.companyId, companyId), eq(users.isAdmin, true)),
  });
  if (isLastAdmin(userId, admins)) {
    throw new ApiError('last_admin', `userId ${userId} is the company's only active admin`);
  }
  await expireAccountLinks(mutation, 'issuerId', userId, now);
}

/** Ends a departing driver's shift and unassigns their jobs. A started job awaits reassignment. */
async function releaseDriver(mutation: Mutation, driverId: string): Promise<void> {
  const { db, companyId } = mutation;
  const openShift = await db.query.shifts.findFirst({
    where: and(
      eq(shifts.companyId, companyId),
      eq(shifts.driverId, driverId),
      isNull(shifts.endAt),
    ),
  });
  if (openShift) await endShift(mutation, openShift.id, mutation.now);

  const runJobs = await db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.companyId, companyId), eq(jobs.driverId, driverId), unfinishedJobCondition))
    .orderBy(jobs.runOrder);
  for (const { id } of runJobs) {
    const job = await loadVisibleRecord(mutation, 'jobs', id);
    if (job.status === 'planned') await updateJob(mutation, job, { driverId: null });
  }
}

/** Creates the user without a password, or updates their profile. */
export async function saveUser(
  mutation: Mutation,
  userId: string,
  details: UserProfile,
  baseDetails?: UserProfile,
): Promise<void> {
  const { db, companyId, now } = mutation;
  const [user] = await loadUsers(mutation, { ids: [userId] });
  const profile = mergeDetails(userProfileSchema, user, { details, baseDetails });
  await assertEmailAvailable(mutation, userId, profile.email);
  if (!user) {
    await db.insert(users).values({ ...profile, companyId, id: userId });
    recordUserChange(mutation, userId, [profile.role]);
    return;
  }
  if (!profile.isAdmin) await revokeAdminAccess(mutation, userId);
  // The earlier address may have been someone else's, and the link may have been sent to it.
  if (profile.email !== user.email) await expireAccountLinks(mutation, 'userId', userId, now);
  if (user.role === 'driver' && profile.role !== 'driver') await releaseDriver(mutation, userId);
  await db
    .update(users)
    .set(profile)
    .where(matchRecord(users, companyId, userId));
  recordUserChange(mutation, userId, [user.role, profile.role]);
}

export async function setUserArchived(
  mutation: Mutation,
  userId: string,
  isArchived: boolean,
): Promise<void> {
  const { db, companyId, now } = mutation;
  const user = await loadVisibleRecord(mutation, 'users', userId);
  if (isArchived) {
    await revokeAdminAccess(mutation, userId);
    await revokeAccess(mutation, { userId, now });
    if (user.role === 'driver') await releaseDriver(mutation, userId);
  }
  await db
    .update(users)
    .set({ archivedAt: isArchived ? (user.archivedAt ?? now) : null })
    .where(matchRecord(users, companyId, userId));
  recordUserChange(mutation, userId, [user.role]);
}

export async function updateSettings(mutation: Mutation, settings: UserSettings): Promise<void> {
  const { db, companyId, caller } = mutation;
  await db
    .update(users)
    .set(settings)
    .where(matchRecord(users, companyId, caller.userId));
  recordUserChange(mutation, caller.userId, [caller.role]);
}
