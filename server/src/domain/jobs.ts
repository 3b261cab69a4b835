import type { Unit } from './quantities.ts';

export const JOB_STATUSES = [
  'planned',
  'enroute_pickup',
  'at_pickup',
  'loaded',
  'enroute_drop',
  'at_drop',
  'completed',
  'cancelled',
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const JOB_SOURCES = ['allocator', 'driver'] as const;
export type JobSource = (typeof JOB_SOURCES)[number];

export const JOB_STOPS = ['pickup', 'drop'] as const;
export type JobStop = (typeof JOB_STOPS)[number];

export interface JobRequirements {
  quantities: boolean;
  docket: boolean;
  docketStop: JobStop;
  pop: boolean;
  pod: boolean;
  mass: boolean;
  checklistTemplateIds: string[];
}

export const DEFAULT_JOB_REQUIREMENTS: JobRequirements = {
  quantities: true,
  docket: true,
  docketStop: 'pickup',
  pop: true,
  pod: true,
  mass: true,
  checklistTemplateIds: [],
};

export interface LoadLine {
  id: string;
  product: string;
  plannedQty: number;
  unit: Unit;
}

/** The fields that the job editor sets. */
export interface JobPlan {
  driverId: string | null;
  serviceDate: string;
  customer: string;
  projectId: string | null;
  originId: string | null;
  destinationId: string | null;
  windowStart: string | null;
  windowEnd: string | null;
  notes: string;
  loadLines: LoadLine[];
  requires: JobRequirements;
}

/** Allocator-owned fields. Only a change to one of these raises a job's `version`. */
export const VERSIONED_JOB_FIELDS = [
  'driverId',
  'runOrder',
  'serviceDate',
  'customer',
  'projectId',
  'originId',
  'destinationId',
  'windowStart',
  'windowEnd',
  'notes',
  'loadLines',
  'requires',
  'cancelledAt',
  'withdrawnAt',
] as const;
export type VersionedJobField = (typeof VERSIONED_JOB_FIELDS)[number];

interface JobState {
  status: JobStatus;
  withdrawnAt: string | null;
}

export function isJobUnfinished(job: JobState): boolean {
  return job.status !== 'completed' && job.status !== 'cancelled' && job.withdrawnAt === null;
}

export function isJobInProgress(job: JobState): boolean {
  return isJobUnfinished(job) && job.status !== 'planned';
}

export function hasUnseenChanges(job: { version: number; seenVersion: number }): boolean {
  return job.seenVersion < job.version;
}
