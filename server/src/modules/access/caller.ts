import { and, eq, isNull, sql } from 'drizzle-orm';
import { defineBatchedSelect } from '../../db/batchedSelect.ts';
import { selectJsonRows } from '../../db/jsonRows.ts';
import { companies, sessions, users } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { LicenceStatus, UserRole } from '../../domain/accounts.ts';
import { ApiError } from '../../http/errors.ts';

export interface Caller {
  sessionId: string;
  userId: string;
  companyId: string;
  role: UserRole;
  isAdmin: boolean;
  timeZone: string;
  licenceStatus: LicenceStatus;
}

const companyToday = sql`(request.now at time zone ${companies.timeZone})::date`;

/** A licence counts as suspended once its last valid day has ended in the company's time zone. */
const licenceStatus = sql<LicenceStatus>`
  case when ${companies.licenceExpiry} < ${companyToday} then 'suspended'
  else ${companies.licenceStatus} end`;

// A subquery per request reads by index. Joined to the whole batch, the planner scans every user.
const matchingCallers = selectJsonRows(
  {
    sessionId: sessions.id,
    userId: users.id,
    companyId: users.companyId,
    role: users.role,
    isAdmin: users.isAdmin,
    timeZone: companies.timeZone,
    licenceStatus,
  },
  {
    from: sql`${sessions}, ${users}, ${companies}`,
    where: and(
      eq(sessions.id, sql`request."sessionId"`),
      eq(users.companyId, sessions.companyId),
      eq(users.id, sessions.userId),
      eq(companies.id, users.companyId),
      isNull(users.archivedAt),
    ),
  },
);

const queryCallers = defineBatchedSelect({
  name: 'callers',
  requestColumns: { sessionId: 'uuid', now: 'timestamptz' },
  fields: { callers: matchingCallers },
});

/** Reads the user's current state, so archiving, sign-out and role changes apply at once. */
export async function loadCaller({ db, clock }: Dependencies, sessionId: string): Promise<Caller> {
  const [caller] = (await queryCallers(db, { sessionId, now: clock.now() })).callers;
  if (!caller) throw new ApiError('invalid_token', 'The session has ended or its user is archived');
  return caller;
}
