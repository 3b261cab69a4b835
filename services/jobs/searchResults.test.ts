import { mergeSearchResults } from './searchResults';

const serviceDate = '2027-01-09';
const search = { from: serviceDate, to: serviceDate, query: '', status: 'planned' };

function buildJob(jobNumber, status = 'planned') {
  const captures = { steps: [], corrections: [] };
  return {
    id: `job-${jobNumber}`,
    jobNumber,
    serviceDate,
    status,
    customer: 'Example Civil',
    withdrawnAt: null,
    ...captures,
  };
}

function mergeJobNumbers(page, localJobs) {
  const jobs = Object.fromEntries(localJobs.map((job) => [job.id, job]));
  const results = mergeSearchResults(search, [page], { jobs, users: {}, vehicles: {} });
  return results.map((job) => job.jobNumber);
}

test('lists a queued job first, and a synced job once', () => {
  const page = { jobs: [buildJob(1002), buildJob(1001)], nextCursor: null };
  expect(mergeJobNumbers(page, [buildJob(1002), buildJob(null)])).toEqual([null, 1002, 1001]);
});

test('drops a job that no longer matches since its page was loaded', () => {
  const page = { jobs: [buildJob(1001)], nextCursor: null };
  expect(mergeJobNumbers(page, [buildJob(1001, 'cancelled')])).toEqual([]);
});

test('holds back a synced job that belongs to a later page', () => {
  const page = { jobs: [buildJob(1003)], nextCursor: `${serviceDate}_1003` };
  expect(mergeJobNumbers(page, [buildJob(1001)])).toEqual([1003]);
});
