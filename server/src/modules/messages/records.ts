import { and, desc, eq, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import { getRecordColumns, matchRecord } from '../../db/companyRecords.ts';
import { messages } from '../../db/schema/index.ts';
import type { RequestScope } from '../../http/router.ts';
import type { Caller } from '../access/caller.ts';
import {
  matchRecentDays,
  matchSelection,
  restrictDriver,
  type ReadScope,
  type Selection,
} from '../sync/selection.ts';
import type { Message, MessagePage, OlderMessagesQuery } from './schemas.ts';

const WORKING_SET_DAYS = 7;
const PAGE_SIZE = 50;

function matchVisibleThreads(caller: Caller): SQL | undefined {
  return restrictDriver(caller, eq(messages.threadDriverId, caller.userId));
}

function matchRecentMessages(now: Date): SQL {
  return matchRecentDays(messages.receivedAt, now, WORKING_SET_DAYS);
}

function matchMessagesBefore({ db, caller }: ReadScope, messageId: string): SQL {
  const sortKey = db
    .select({ receivedAt: messages.receivedAt, id: messages.id })
    .from(messages)
    .where(matchRecord(messages, caller.companyId, messageId));
  return sql`(${messages.receivedAt}, ${messages.id}) < ${sortKey}`;
}

export function loadMessages({ db, caller }: ReadScope, selection: Selection): Promise<Message[]> {
  const isSelected = matchSelection(messages, caller, selection, (now) =>
    or(matchRecentMessages(now), isNull(messages.readAt)),
  );
  return db
    .select(getRecordColumns(messages))
    .from(messages)
    .where(and(isSelected, matchVisibleThreads(caller)));
}

/** Pages back through a thread. The first page starts where the working set ends. */
export async function loadOlderMessages(
  scope: RequestScope,
  { threadDriverId, cursor }: OlderMessagesQuery,
): Promise<MessagePage> {
  const { db, caller, clock } = scope;
  const rows = await db
    .select(getRecordColumns(messages))
    .from(messages)
    .where(
      and(
        eq(messages.companyId, caller.companyId),
        eq(messages.threadDriverId, threadDriverId),
        matchVisibleThreads(caller),
        cursor ? matchMessagesBefore(scope, cursor) : not(matchRecentMessages(clock.now())),
      ),
    )
    .orderBy(desc(messages.receivedAt), desc(messages.id))
    .limit(PAGE_SIZE + 1);
  const page = rows.slice(0, PAGE_SIZE);
  const cursorMessage = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
  return { messages: page, nextCursor: cursorMessage?.id ?? null };
}
