import { screen } from '@testing-library/react-native';
import { selectRun } from '@/server/src/domain/runs';
import { startShift } from '@/server/test/support/apiActions';
import { createRun, markJobsSeen } from '@/server/test/support/runActions';
import { getLocalDate } from '@/utils/dateFormat';
import { launchApp } from './testApp';
import { setUpCompany } from './testCompany';
import { getRecords } from './testRuntime';

/** Creates a company whose driver is on shift and has seen each of `jobCount` planned jobs. */
export async function setUpRun(jobCount, plan = {}) {
  const { company, allocator, driver } = await setUpCompany();
  const shift = await startShift(driver, company);
  const jobs = await createRun(allocator, company, jobCount, plan);
  await markJobsSeen(driver, jobs);
  return { company, allocator, driver, shift, jobs };
}

export function launchAllocatorRun(company) {
  return launchApp(company.allocator, { url: `/allocator/runs/${company.driver.id}` });
}

/** Returns the job numbers of the unfinished rows on screen, from the top. */
export function getShownJobNumbers() {
  return screen
    .queryAllByText(/^J-\d+ · \d/)
    .map((text) => Number(/\d+/.exec(text.props.children)[0]));
}

/** Returns the job numbers of the unfinished jobs that a driver's session shows, in run order. */
export function getSessionJobNumbers(session) {
  const { timeZone } = session.accountStore.getState().company;
  const today = getLocalDate(session.services.clock.now().toISOString(), timeZone);
  const jobs = Object.values(getRecords(session).jobs);
  const run = selectRun(jobs, { driverId: session.userId, today, openShiftId: null });
  return run.unfinishedJobs.map((job) => job.jobNumber);
}
