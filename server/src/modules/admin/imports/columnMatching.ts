import type { ImportColumn } from '../../../domain/importColumns.ts';
import { ImportFileError } from './ImportFileError.ts';

export interface MatchedColumn {
  key: string;
  index: number;
  /** As the file spells it. */
  heading: string;
  unit?: string;
}

function normaliseHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Maps every accepted spelling of a heading, normalised, to its column and unit. */
function indexHeadings(columns: ImportColumn[]): Map<string, Pick<MatchedColumn, 'key' | 'unit'>> {
  const columnsByHeading = new Map<string, Pick<MatchedColumn, 'key' | 'unit'>>();
  for (const { key, heading, aliases, units } of columns) {
    for (const name of [heading, ...aliases].map(normaliseHeading)) {
      columnsByHeading.set(name, { key });
      for (const unit of units?.keys() ?? []) columnsByHeading.set(name + unit, { key, unit });
    }
  }
  return columnsByHeading;
}

export function matchColumns(headings: string[], columns: ImportColumn[]): MatchedColumn[] {
  const columnsByHeading = indexHeadings(columns);
  return headings.flatMap((heading, index) => {
    const column = columnsByHeading.get(normaliseHeading(heading));
    return column ? [{ ...column, index, heading }] : [];
  });
}

export function assertColumnsUsable(matches: MatchedColumn[], columns: ImportColumn[]): void {
  const findMatches = (key: string): MatchedColumn[] =>
    matches.filter((match) => match.key === key);
  const missingColumns = columns.filter(
    ({ key, isRequired }) => isRequired && findMatches(key).length === 0,
  );
  if (missingColumns.length > 0) {
    const headings = missingColumns.map(({ heading }) => heading);
    throw new ImportFileError({ code: 'missing_columns', headings });
  }
  for (const { key } of columns) {
    const [first, second] = findMatches(key);
    if (first && second) {
      throw new ImportFileError({
        code: 'repeated_columns',
        headings: [first.heading, second.heading],
      });
    }
  }
}
