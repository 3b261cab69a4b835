import { MS_PER_HOUR, MS_PER_MINUTE } from '@/server/src/domain/time';
import { advanceJob, createJob, startShift } from '@/server/test/support/apiActions';
import { setUpCompany } from './testCompany';

/** Creates a company whose driver has worked `workedHours` without a rest, and has one job. */
export async function setUpWorkedShift(workedHours, lastStepKind) {
  const { company, allocator, driver } = await setUpCompany();
  const currentMinuteMs = Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
  const startMs = currentMinuteMs - workedHours * MS_PER_HOUR;
  const getShiftInstant = (hours) => new Date(startMs + hours * MS_PER_HOUR).toISOString();
  const shift = await startShift(driver, company, { startAt: getShiftInstant(0) });
  const job = await createJob(allocator, company);
  if (lastStepKind) await advanceJob(driver, job, shift, lastStepKind);
  return { company, allocator, driver, shift, job, getShiftInstant };
}
