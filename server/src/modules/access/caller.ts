import { and, eq, isNull, sql } from 'drizzle-orm';
import { defineBatchedQuery } from '../../db/batchedQuery.ts';
import { definePreparedQuery } from '../../db/preparedQuery.ts';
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

const companyToday = sql`(${sql.placeholder('now')}::timestamptz at time zone ${companies.timeZone})::date`;

/** A licence counts as suspended once its last valid day has ended in the company's time zone. */
const licenceStatus = sql<LicenceStatus>`
  case when ${companies.licenceExpiry} < ${companyToday} then 'suspended'
  else ${companies.licenceStatus} end`;

const getCallersQuery = definePreparedQuery((db) =>
  db
    .select({
      sessionId: sessions.id,
      userId: users.id,
      companyId: users.companyId,
      role: users.role,
      isAdmin: users.isAdmin,
      timeZone: companies.timeZone,
      licenceStatus,
    })
    .from(sessions)
    .innerJoin(users, and(eq(users.companyId, sessions.companyId), eq(users.id, sessions.userId)))
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(
      and(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`, isNull(users.archivedAt)),
    )
    .prepare('callers'),
);

const findCaller = defineBatchedQuery(
  async (db, requests: readonly { sessionId: string; now: Date }[]) => {
    const sessionIds = requests.map(({ sessionId }) => sessionId);
    const callers = await getCallersQuery(db).execute({ sessionIds, now: requests.at(-1)?.now });
    return sessionIds.map((sessionId) => callers.find((caller) => caller.sessionId === sessionId));
  },
);

/** Reads the user's current state, so archiving, sign-out and role changes apply at once. */
export async function loadCaller({ db, clock }: Dependencies, sessionId: string): Promise<Caller> {
  const caller = await findCaller(db, { sessionId, now: clock.now() });
  if (!caller) throw new ApiError('invalid_token', 'The session has ended or its user is archived');
  return caller;
}
