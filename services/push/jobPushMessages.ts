import { hasUnseenChanges, isJobUnfinished } from '@/server/src/domain/jobs';
import type { Job } from '@/services/api/generated/api.schemas';
import type { Records } from '@/services/sync/records';
import { selectJobRoute } from '@/services/sync/selectors';
import { formatDay } from '@/utils/dateFormat';
import { describeJobChanges } from '@/utils/jobChanges';
import { formatJobNumber, formatLocationName, formatRoute } from '@/utils/jobFormat';
import { formatCount, joinDetails, joinWithAnd } from '@/utils/textFormat';
import type { PushMessage } from './pushGateway';

const RUN_HREF = '/driver/run';
const CHANGE_KINDS = ['added', 'changed', 'reordered', 'removed'] as const;

interface RunChange {
  kind: (typeof CHANGE_KINDS)[number];
  job: Job;
}

interface DriverContext {
  userId: string;
  timeZone: string;
  today: string;
}

function classifyChange(previousJob: Job | undefined, job: Job): RunChange['kind'] {
  if (!previousJob) return 'added';
  const isReorder = job.changedFields.length === 1 && job.changedFields[0] === 'runOrder';
  return isReorder ? 'reordered' : 'changed';
}

/** A driver's own steps and loads raise no unseen version, so they are never listed. */
function listRunChanges(previous: Records, records: Records, driverId: string): RunChange[] {
  const listRunJobs = ({ jobs }: Records): Job[] =>
    Object.values(jobs).filter((job) => job.driverId === driverId && isJobUnfinished(job));
  const runJobs = listRunJobs(records);
  const updatedJobs = runJobs.filter(
    (job) => hasUnseenChanges(job) && job.version !== previous.jobs[job.id]?.version,
  );
  const removedJobs = listRunJobs(previous).filter(
    ({ id }) => records.jobs[id]?.status !== 'completed' && !runJobs.some((job) => job.id === id),
  );
  return [
    ...updatedJobs.map((job) => ({ kind: classifyChange(previous.jobs[job.id], job), job })),
    ...removedJobs.map((job) => ({ kind: 'removed' as const, job })),
  ];
}

function describeChange(
  { kind, job }: RunChange,
  records: Records,
  context: DriverContext,
): PushMessage {
  const route = selectJobRoute(records, job);
  const spokenRoute = `from ${formatLocationName(route.origin)} to ${formatLocationName(route.destination)}`;
  const target = { id: `job.${job.id}`, href: `/driver/jobs/${job.id}` };
  if (kind === 'added') {
    return {
      ...target,
      title: `New job ${formatJobNumber(job)}`,
      body: joinDetails(formatDay(job.serviceDate, context.today), formatRoute(route)),
      spokenText: `New job ${spokenRoute}`,
    };
  }
  if (kind === 'removed') {
    return {
      ...target,
      href: RUN_HREF,
      title: `${formatJobNumber(job)} is off your run`,
      body: formatRoute(route),
      spokenText: `The job ${spokenRoute} is off your run`,
    };
  }
  return {
    ...target,
    title: `${formatJobNumber(job)} has changed`,
    body: describeJobChanges(job, { ...route, ...context }).join('\n') || formatRoute(route),
    spokenText: `The job ${spokenRoute} has changed`,
  };
}

function summariseChanges(changes: RunChange[]): PushMessage {
  const title = 'Your run has changed';
  const body = joinWithAnd(
    CHANGE_KINDS.flatMap((kind) => {
      const jobCount = changes.filter((change) => change.kind === kind).length;
      return jobCount > 0 ? `${formatCount(jobCount, 'job')} ${kind}` : [];
    }),
  );
  return { id: 'run', title, body, href: RUN_HREF, spokenText: `${title}. ${body}` };
}

/** Returns at most one push message, so that nine new loads interrupt the driver once. */
export function listJobPushMessages(
  previous: Records,
  records: Records,
  context: DriverContext,
): PushMessage[] {
  if (records.jobs === previous.jobs) return [];
  const changes = listRunChanges(previous, records, context.userId);
  if (changes.length > 1) return [summariseChanges(changes)];
  return changes.map((change) => describeChange(change, records, context));
}
