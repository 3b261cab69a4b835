import {
  compareNewestFirst,
  matchesJobSearch,
  type JobSearch,
} from '@/server/src/domain/jobSearch';
import type { Job, JobSearchPage } from '@/services/api/generated/api.schemas';
import type { Records } from '@/services/sync/records';

type SearchedRecords = Pick<Records, 'jobs' | 'users' | 'vehicles'>;

function listRelatedNames(job: Job, { users, vehicles }: SearchedRecords): string[] {
  return [
    job.driverId ? users[job.driverId]?.name : undefined,
    ...job.steps.map((step) => vehicles[step.vehicleId]?.rego),
  ].filter((name) => name !== undefined);
}

/** Merges the server's pages with the jobs on the phone, which are more recent and so replace them. */
export function mergeSearchResults(
  search: JobSearch,
  pages: JobSearchPage[],
  records: SearchedRecords,
): Job[] {
  const lastPage = pages.at(-1);
  // A job beyond the loaded pages waits for its page, or later pages would land above it.
  const lastLoadedJob = lastPage?.nextCursor ? lastPage.jobs.at(-1) : undefined;
  const localJobs = Object.values(records.jobs).filter(
    (job) =>
      (!lastLoadedJob || compareNewestFirst(job, lastLoadedJob) <= 0) &&
      matchesJobSearch(job, listRelatedNames(job, records), search),
  );
  const serverJobs = pages.flatMap((page) => page.jobs).filter((job) => !records.jobs[job.id]);
  return [...localJobs, ...serverJobs].sort(compareNewestFirst);
}
