import { IMPORT_COLUMNS, type ImportType } from '../../../domain/importColumns.ts';
import { getRecordName, normaliseName } from '../../../domain/referenceData.ts';
import { readCsvTable, type CsvRow, type CsvTable } from './csvTable.ts';
import { ImportFileError } from './ImportFileError.ts';
import { readLocation, readVehicle } from './rowDetails.ts';
import { createRowReader } from './rowReader.ts';
import type { ImportPreview, ImportRow } from './schemas.ts';

const ROW_FORMATS = {
  vehicles: { nameKey: 'rego', readDetails: readVehicle },
  locations: { nameKey: 'name', readDetails: readLocation },
};

/** An unquoted delimiter adds a cell and a truncated line loses some, which shifts or cuts values. */
function isMisaligned({ cells }: CsvRow, { headings, matches }: CsvTable): boolean {
  return (
    cells.slice(headings.length).some(Boolean) || matches.some(({ index }) => index >= cells.length)
  );
}

function parseRow(row: CsvRow, table: CsvTable, importType: ImportType): ImportRow {
  const { rowNumber, cells } = row;
  const { nameKey, readDetails } = ROW_FORMATS[importType];
  const reader = createRowReader(cells, table.matches, IMPORT_COLUMNS[importType]);
  const name = reader.getText(nameKey);
  if (isMisaligned(row, table)) return { rowNumber, name, status: 'misaligned', problems: [] };

  const details = readDetails(reader);
  const { problems } = reader;
  if (!details || problems.length > 0) return { rowNumber, name, status: 'invalid', problems };
  return { rowNumber, name: getRecordName(details), status: 'new', details, problems };
}

function markRepeatedRows(rows: ImportRow[]): ImportRow[] {
  const seenNames = new Set<string>();
  return rows.map((row) => {
    if (row.status !== 'new') return row;
    const name = normaliseName(row.name);
    if (seenNames.has(name)) return { ...row, status: 'repeated' };
    seenNames.add(name);
    return row;
  });
}

/** Returns each row's result for a company that has no records yet. */
export function parseImportFile(bytes: Uint8Array, importType: ImportType): ImportPreview {
  try {
    const table = readCsvTable(bytes, IMPORT_COLUMNS[importType]);
    return {
      ignoredHeadings: table.headings.filter(
        (heading) => heading !== '' && !table.matches.some((match) => match.heading === heading),
      ),
      rows: markRepeatedRows(table.rows.map((row) => parseRow(row, table, importType))),
    };
  } catch (error) {
    if (!(error instanceof ImportFileError)) throw error;
    return { fileProblem: error.problem, ignoredHeadings: [], rows: [] };
  }
}
