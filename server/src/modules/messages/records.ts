import { and, eq } from 'drizzle-orm';
import { getRecordColumns } from '../../db/companyRecords.ts';
import { messages } from '../../db/schema/index.ts';
import {
  matchRecentDays,
  matchSelection,
  restrictDriver,
  type ReadScope,
  type Selection,
} from '../sync/selection.ts';
import type { Message } from './schemas.ts';

const WORKING_SET_DAYS = 14;

export function loadMessages({ db, caller }: ReadScope, selection: Selection): Promise<Message[]> {
  const isSelected = matchSelection(messages, caller, selection, (now) =>
    matchRecentDays(messages.sentAt, now, WORKING_SET_DAYS),
  );
  return db
    .select(getRecordColumns(messages))
    .from(messages)
    .where(and(isSelected, restrictDriver(caller, eq(messages.threadDriverId, caller.userId))));
}
