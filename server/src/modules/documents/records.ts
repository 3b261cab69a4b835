import { and, eq, isNull, ne, or } from 'drizzle-orm';
import { getRecordColumns } from '../../db/companyRecords.ts';
import { documents } from '../../db/schema/index.ts';
import {
  matchSelection,
  restrictDriver,
  type ReadScope,
  type Selection,
} from '../sync/selection.ts';
import type { Document } from './schemas.ts';

/** A job's documents are excluded: they sync inside the job, so they follow a reassignment. */
export function loadDocuments(
  { db, caller }: ReadScope,
  selection: Selection,
): Promise<Document[]> {
  const isOwn = eq(documents.ownerId, caller.userId);
  return db
    .select(getRecordColumns(documents))
    .from(documents)
    .where(
      and(
        matchSelection(documents, caller, selection),
        ne(documents.ownerType, 'job'),
        isNull(documents.archivedAt),
        restrictDriver(caller, or(ne(documents.ownerType, 'driver'), isOwn)),
        caller.isAdmin ? undefined : or(eq(documents.personal, false), isOwn),
      ),
    );
}
