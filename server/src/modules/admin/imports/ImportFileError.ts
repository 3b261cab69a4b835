import type { ImportFileProblem } from './schemas.ts';

/** A problem that stops the whole file from being read. */
export class ImportFileError extends Error {
  constructor(readonly problem: ImportFileProblem) {
    super(`The file cannot be imported: ${JSON.stringify(problem)}`);
  }
}
