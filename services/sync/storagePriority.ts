import { isJobInProgress, isJobUnfinished } from '@/server/src/domain/jobs';
import type { EntityType } from '@/server/src/domain/sync';
import type { Job } from '@/services/api/generated/api.schemas';
import type { RecordUpdate, SyncedRecord } from './records';

// The priority of a historical record is its time in epoch milliseconds, which is below all of these.
const REFERENCE_DATA_PRIORITY = 4e14;
const IN_PROGRESS_PRIORITY = 3e14;
const PLANNED_PRIORITY = 2e14;
const UNHANDLED_PRIORITY = 1e14;
/** Ranks the last day's fatigue events, which decide the next rest, above all other history. */
const FATIGUE_EVENT_OFFSET_MS = 24 * 3_600_000;

function getJobPriority(job: Job): number {
  if (isJobInProgress(job)) return IN_PROGRESS_PRIORITY;
  if (isJobUnfinished(job)) return PLANNED_PRIORITY - Date.parse(job.serviceDate) - job.runOrder;
  return Date.parse(job.updatedAt);
}

const PRIORITY_GETTERS: { [Type in EntityType]?: (record: SyncedRecord<Type>) => number } = {
  jobs: getJobPriority,
  shifts: ({ endAt }) => (endAt ? Date.parse(endAt) : IN_PROGRESS_PRIORITY),
  alerts: ({ resolvedAt }) => (resolvedAt ? Date.parse(resolvedAt) : UNHANDLED_PRIORITY),
  messages: ({ readAt }) => (readAt ? Date.parse(readAt) : UNHANDLED_PRIORITY),
  fatigueEvents: ({ at }) => Date.parse(at) + FATIGUE_EVENT_OFFSET_MS,
  checklistResults: ({ completedAt }) => Date.parse(completedAt),
};

function getPriority<Type extends EntityType>(
  entityType: Type,
  record: SyncedRecord<Type>,
): number {
  return PRIORITY_GETTERS[entityType]?.(record) ?? REFERENCE_DATA_PRIORITY;
}

/** Returns the updates that have a record, with those most needed after an offline restart first. */
export function sortByStoragePriority(updates: RecordUpdate[]): RecordUpdate[] {
  return updates
    .flatMap((update) =>
      update.record ? { update, priority: getPriority(update.entityType, update.record) } : [],
    )
    .sort((first, second) => second.priority - first.priority)
    .map(({ update }) => update);
}
