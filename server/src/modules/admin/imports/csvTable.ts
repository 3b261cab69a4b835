import { CsvError, parse, type Options } from 'csv-parse/sync';
import type { ImportColumn } from '../../../domain/importColumns.ts';
import { MAX_IMPORT_ROWS } from '../../../domain/limits.ts';
import { assertColumnsUsable, matchColumns, type MatchedColumn } from './columnMatching.ts';
import { ImportFileError } from './ImportFileError.ts';

const DELIMITERS = [',', ';', '\t', '|'];
/** Format characters, except the joiner that is part of some emoji and scripts. */
const INVISIBLE_CHARACTERS = /(?!\u200d)\p{Cf}/gu;
const HEADER_SEARCH_ROW_COUNT = 20;
/** Bounds the parsing time of a file that is padded with rows of empty cells. */
const MAX_PARSED_ROWS = 4 * MAX_IMPORT_ROWS;

export interface CsvRow {
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  headings: string[];
  matches: MatchedColumn[];
  rows: CsvRow[];
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError({ code: 'not_utf8' });
  }
}

/** Removes invisible characters, and turns line breaks and runs of spaces into one space. */
function cleanCell(cell: string): string {
  return cell
    .normalize()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns the rows that have any content. */
function parseRows(text: string, options: Options): CsvRow[] {
  const rows: CsvRow[] = [];
  try {
    parse(text, {
      ...options,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      // The seconds mark of a coordinate is a quote inside an unquoted cell.
      relax_quotes: true,
      skip_empty_lines: true,
      trim: true,
      on_record: (record, { records, empty_lines }) => {
        if (records > MAX_PARSED_ROWS) throw new ImportFileError({ code: 'too_many_rows' });
        const cells = record.map(cleanCell);
        if (cells.some(Boolean)) rows.push({ rowNumber: records + empty_lines, cells });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + Number(error.empty_lines) + 1;
    throw new ImportFileError({ code: 'invalid_quote', rowNumber });
  }
  return rows;
}

/** The header is the row that matches the most columns, with whichever delimiter achieves that. */
function findHeader(
  text: string,
  columns: ImportColumn[],
): CsvRow & { delimiter: string; matches: MatchedColumn[] } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRows(text, {
      delimiter,
      to_line: HEADER_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    }).map((row) => ({ ...row, delimiter, matches: matchColumns(row.cells, columns) })),
  );
  const [header] = candidates.sort((first, second) => second.matches.length - first.matches.length);
  if (!header) throw new ImportFileError({ code: 'no_rows' });
  return header;
}

/** Throws ImportFileError. */
export function readCsvTable(bytes: Uint8Array, columns: ImportColumn[]): CsvTable {
  const text = decodeText(bytes);
  const { delimiter, matches, rowNumber, cells: headings } = findHeader(text, columns);
  assertColumnsUsable(matches, columns);

  const isHeader = ({ cells }: CsvRow): boolean =>
    matches.every(({ index }) => cells[index] === headings[index]);
  const rows = parseRows(text, { delimiter }).filter(
    (row) => row.rowNumber > rowNumber && !isHeader(row),
  );
  if (rows.length === 0) throw new ImportFileError({ code: 'no_rows' });
  if (rows.length > MAX_IMPORT_ROWS) throw new ImportFileError({ code: 'too_many_rows' });
  return { headings, matches, rows };
}
