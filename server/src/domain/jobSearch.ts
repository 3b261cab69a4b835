import type { JobCaptures } from './captures.ts';
import { compareStrings } from './comparators.ts';
import { isJobInProgress, isJobUnfinished, type JobStatus } from './jobs.ts';
import { isValidDocketNo, normaliseDocketNo } from './proofs.ts';

export const JOB_STATUS_FILTERS = [
  'unassigned',
  'planned',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type JobStatusFilter = (typeof JOB_STATUS_FILTERS)[number];

export interface JobSearch {
  /** Inclusive service dates. A job number or a docket number matches outside them too. */
  from: string;
  to: string;
  query: string;
  status?: JobStatusFilter;
}

interface JobSortKey {
  serviceDate: string;
  jobNumber: number | null;
}

interface SearchedJob extends JobCaptures, JobSortKey {
  status: JobStatus;
  withdrawnAt: string | null;
  driverId: string | null;
  customer: string;
}

const STATUS_PREDICATES: Record<JobStatusFilter, (job: SearchedJob) => boolean> = {
  unassigned: (job) => isJobUnfinished(job) && !job.driverId,
  planned: (job) => job.status === 'planned' && !job.withdrawnAt,
  in_progress: isJobInProgress,
  completed: (job) => job.status === 'completed',
  cancelled: (job) => job.status === 'cancelled' || job.withdrawnAt !== null,
};

/** Accepts "J-1043" and "1043". */
export function parseJobNumber(query: string): number | null {
  const digits = /^J?(\d{1,9})$/.exec(normaliseDocketNo(query))?.[1];
  return digits ? Number(digits) : null;
}

export function parseDocketNo(query: string): string | null {
  return isValidDocketNo(query) ? normaliseDocketNo(query) : null;
}

/** Removes the leading letters of a normalised docket number, which people often leave out. */
export function getDocketSerial(docketNo: string): string {
  return docketNo.replace(/^[A-Z]+/, '');
}

/** Normalises both sides as docket numbers are, so "xq 41" finds XQ41TR. */
export function containsQuery(text: string, query: string): boolean {
  return normaliseDocketNo(text).includes(normaliseDocketNo(query));
}

function hasDocketNo({ steps, corrections }: JobCaptures, searchedNo: string): boolean {
  return [...steps.flatMap((step) => step.proofs), ...corrections].some(
    ({ docketNo }) =>
      docketNo?.endsWith(searchedNo) && getDocketSerial(docketNo) === getDocketSerial(searchedNo),
  );
}

/** `relatedNames` holds the name of the job's driver and the regos of the vehicles that carried it. */
export function matchesJobSearch(
  job: SearchedJob,
  relatedNames: string[],
  { from, to, query, status }: JobSearch,
): boolean {
  if (status && !STATUS_PREDICATES[status](job)) return false;
  if (job.jobNumber !== null && job.jobNumber === parseJobNumber(query)) return true;
  const docketNo = parseDocketNo(query);
  if (docketNo && hasDocketNo(job, docketNo)) return true;
  return (
    job.serviceDate >= from &&
    job.serviceDate <= to &&
    [job.customer, ...relatedNames].some((text) => containsQuery(text, query))
  );
}

/** Latest day first, then highest job number. A job that has no number yet leads its day. */
export function compareNewestFirst(first: JobSortKey, second: JobSortKey): number {
  const getRank = (job: JobSortKey): number => job.jobNumber ?? Number.MAX_SAFE_INTEGER;
  return compareStrings(second.serviceDate, first.serviceDate) || getRank(second) - getRank(first);
}
