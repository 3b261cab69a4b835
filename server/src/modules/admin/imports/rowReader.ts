import type { ImportColumn } from '../../../domain/importColumns.ts';
import type { InputProblem, ParseResult } from '../../../domain/inputProblems.ts';
import type { MatchedColumn } from './columnMatching.ts';
import type { ImportCellProblem } from './schemas.ts';

/** What people type in a cell to say that it has no value. */
const NO_VALUE_PATTERN = /^(|[-–—]+|n\/a|null)$/i;

type CellParser<Value> = (text: string, headingUnit?: string) => ParseResult<Value>;

/** Reads the cells of one row by column key, and collects their problems. */
export interface RowReader {
  problems: ImportCellProblem[];
  getText: (key: string) => string;
  reportProblem: (keys: string[], problem: InputProblem) => void;
  /** Returns undefined for an empty cell, and for one whose problem it has reported. */
  readOptional: <Value>(key: string, parseCell: CellParser<Value>) => Value | undefined;
  readRequired: <Value>(key: string, parseCell: CellParser<Value>) => Value | undefined;
}

export function createRowReader(
  cells: string[],
  matches: MatchedColumn[],
  columns: ImportColumn[],
): RowReader {
  const problems: ImportCellProblem[] = [];
  const findMatch = (key: string): MatchedColumn | undefined =>
    matches.find((match) => match.key === key);

  function getHeading(key: string): string | undefined {
    return (findMatch(key) ?? columns.find((column) => column.key === key))?.heading;
  }

  function getText(key: string): string {
    const match = findMatch(key);
    const text = (match && cells[match.index]) ?? '';
    return NO_VALUE_PATTERN.test(text) ? '' : text;
  }

  function reportProblem(keys: string[], problem: InputProblem): void {
    const text = keys.map(getText).filter(Boolean).join(', ');
    problems.push({ heading: keys.map(getHeading).join(', '), text, problem });
  }

  function readOptional<Value>(key: string, parseCell: CellParser<Value>): Value | undefined {
    if (getText(key) === '') return undefined;
    const result = parseCell(getText(key), findMatch(key)?.unit);
    if (!result.problem) return result.value;
    reportProblem([key], result.problem);
    return undefined;
  }

  function readRequired<Value>(key: string, parseCell: CellParser<Value>): Value | undefined {
    if (getText(key) === '') reportProblem([key], 'required');
    return readOptional(key, parseCell);
  }

  return { problems, getText, reportProblem, readOptional, readRequired };
}
