import { and, eq, isNull } from 'drizzle-orm';
import { documents } from '../../db/schema/index.ts';
import { loadJobs } from '../jobs/records.ts';
import type { ReadScope } from '../sync/selection.ts';
import { loadDocuments } from './records.ts';

/** One file can serve several documents. Seeing any of them, or its job, gives access to it. */
export async function canReadDocumentFile(scope: ReadScope, fileUrl: string): Promise<boolean> {
  const rows = await scope.db.query.documents.findMany({
    columns: { id: true, ownerType: true, ownerId: true },
    where: and(
      eq(documents.companyId, scope.caller.companyId),
      eq(documents.fileUrl, fileUrl),
      isNull(documents.archivedAt),
    ),
  });
  const visibleDocuments = await loadDocuments(scope, { ids: rows.map((row) => row.id) });
  if (visibleDocuments.length > 0) return true;
  const jobIds = rows.filter((row) => row.ownerType === 'job').map((row) => row.ownerId);
  return (await loadJobs(scope, { ids: jobIds })).length > 0;
}
