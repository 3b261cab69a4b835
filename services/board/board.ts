import { compareNames } from '@/server/src/domain/comparators';
import { selectRun, type Run } from '@/server/src/domain/runs';
import type { Alert, Job, Shift, User } from '@/services/api/generated/api.schemas';
import type { Records } from '@/services/sync/records';

type BoardRecords = Pick<Records, 'jobs' | 'users' | 'shifts' | 'vehicles' | 'alerts'>;

interface BoardDay {
  /** The day shown: `today` or later, as yyyy-MM-dd. */
  date: string;
  today: string;
}

export interface BoardDriver {
  id: string;
  name: string;
  /** False for an archived user or a former driver, who is listed only while they hold jobs. */
  isAssignable: boolean;
  /** The open shift. Absent on any day but today. */
  shift: Shift | undefined;
  rego: string | undefined;
  run: Run<Job>;
  /** True until the driver's urgent problem report, such as a breakdown, is resolved. */
  hasUrgentProblem: boolean;
}

export interface Board {
  /** Those on shift, then those with jobs, then the rest; each group by name. */
  drivers: BoardDriver[];
  unassignedJobs: Job[];
}

export function countRunJobs(run: Run<Job>): number {
  return run.completedJobs.length + run.unfinishedJobs.length;
}

/** Today's run includes unfinished earlier jobs. A later day has only its own. */
export function selectDayRun(
  jobs: Job[],
  { date, today }: BoardDay,
  driverId: string | null,
  shift?: Shift,
): Run<Job> {
  const dayJobs = date === today ? jobs : jobs.filter((job) => job.serviceDate === date);
  return selectRun(dayJobs, { driverId, today: date, openShiftId: shift?.id ?? null });
}

function groupJobsByDriverId(jobs: Job[]): Map<string | null, Job[]> {
  const groups = new Map<string | null, Job[]>();
  for (const job of jobs) {
    const group = groups.get(job.driverId);
    if (group) group.push(job);
    else groups.set(job.driverId, [job]);
  }
  return groups;
}

function isOpenUrgentProblem({ kind, priority, resolvedAt }: Alert): boolean {
  return kind === 'reported_problem' && priority === 'high' && !resolvedAt;
}

function getSortGroup({ shift, run }: BoardDriver): number {
  if (shift) return 0;
  return countRunJobs(run) > 0 ? 1 : 2;
}

function compareDrivers(first: BoardDriver, second: BoardDriver): number {
  return getSortGroup(first) - getSortGroup(second) || compareNames(first.name, second.name);
}

/** Groups the jobs once, so the cost follows the number of jobs and not jobs × drivers. */
export function buildBoard(
  { jobs, users, shifts, vehicles, alerts }: BoardRecords,
  day: BoardDay,
): Board {
  const jobsByDriverId = groupJobsByDriverId(Object.values(jobs));
  const openShifts = Object.values(shifts).filter((shift) => shift.status === 'open');
  const shiftsByDriverId = new Map(openShifts.map((shift) => [shift.driverId, shift]));
  const urgentProblems = Object.values(alerts).filter(isOpenUrgentProblem);

  function buildDriver({ id, name, role, archivedAt }: User): BoardDriver {
    const shift = day.date === day.today ? shiftsByDriverId.get(id) : undefined;
    return {
      id,
      name,
      isAssignable: role === 'driver' && !archivedAt,
      shift,
      rego: shift && vehicles[shift.vehicleId]?.rego,
      run: selectDayRun(jobsByDriverId.get(id) ?? [], day, id, shift),
      hasUrgentProblem: urgentProblems.some((alert) => alert.driverId === id),
    };
  }

  return {
    drivers: Object.values(users)
      .map(buildDriver)
      .filter((driver) => driver.isAssignable || driver.shift || countRunJobs(driver.run) > 0)
      .sort(compareDrivers),
    unassignedJobs: selectDayRun(jobsByDriverId.get(null) ?? [], day, null).unfinishedJobs,
  };
}
