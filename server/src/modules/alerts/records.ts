import { isNull, or } from 'drizzle-orm';
import { getRecordColumns } from '../../db/companyRecords.ts';
import { alerts } from '../../db/schema/index.ts';
import {
  matchRecentDays,
  matchSelection,
  type ReadScope,
  type Selection,
} from '../sync/selection.ts';
import type { Alert } from './schemas.ts';

const WORKING_SET_DAYS = 7;

export async function loadAlerts(
  { db, caller }: ReadScope,
  selection: Selection,
): Promise<Alert[]> {
  if (caller.role === 'driver') return [];
  const isSelected = matchSelection(alerts, caller, selection, (now) =>
    or(isNull(alerts.resolvedAt), matchRecentDays(alerts.resolvedAt, now, WORKING_SET_DAYS)),
  );
  return db.select(getRecordColumns(alerts)).from(alerts).where(isSelected);
}
