import { randomUUID } from 'node:crypto';
import type { ImportType } from '../../../domain/importColumns.ts';
import { normaliseName } from '../../../domain/referenceData.ts';
import type { Mutation } from '../../sync/mutation.ts';
import type { ReadScope } from '../../sync/selection.ts';
import { loadRecordNames, REFERENCE_TABLES } from '../referenceRecords.ts';
import type { ImportRow } from './schemas.ts';

/** Keeps one INSERT below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

/** Marks the rows whose rego or name the company already has. */
export async function markStoredRows(
  { db, caller }: ReadScope,
  importType: ImportType,
  rows: ImportRow[],
): Promise<ImportRow[]> {
  const records = await loadRecordNames(db, caller.companyId, importType);
  const recordsByName = new Map(records.map((record) => [normaliseName(record.name), record]));
  return rows.map((row) => {
    const record = row.status === 'new' && recordsByName.get(normaliseName(row.name));
    return record ? { ...row, status: record.archivedAt ? 'archived' : 'existing' } : row;
  });
}

/** Adds the new rows. A stored record is never changed, so a repeated import adds nothing. */
export async function importRows(
  mutation: Mutation,
  importType: ImportType,
  rows: ImportRow[],
): Promise<void> {
  const { db, companyId } = mutation;
  const records = (await markStoredRows(mutation, importType, rows)).flatMap(
    ({ status, details }) =>
      status === 'new' && details ? [{ ...details, companyId, id: randomUUID() }] : [],
  );
  for (let offset = 0; offset < records.length; offset += INSERT_BATCH_SIZE) {
    await db
      .insert(REFERENCE_TABLES[importType])
      .values(records.slice(offset, offset + INSERT_BATCH_SIZE));
  }
  for (const { id } of records) mutation.recordChange(importType, id, 'allDrivers');
}
