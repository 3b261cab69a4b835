import { sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {
  JOB_SOURCES,
  JOB_STATUSES,
  type JobPlan,
  type JobRequirements,
  type LoadLine,
  type VersionedJobField,
} from '../../domain/jobs.ts';
import { JOB_STEP_KINDS, type StepQuantity } from '../../domain/jobSteps.ts';
import type { Proof } from '../../domain/proofs.ts';
import type { UnitTotals } from '../../domain/reports.ts';
import {
  companyRecordColumns,
  defineCompanyForeignKey,
  defineCompanyPrimaryKey,
  instant,
} from './columns.ts';
import { locations, projects } from './referenceData.ts';
import { shifts } from './shifts.ts';
import { users } from './users.ts';

export const jobs = pgTable(
  'jobs',
  {
    ...companyRecordColumns,
    jobNumber: integer().notNull(),
    source: text({ enum: JOB_SOURCES }).notNull(),
    copiedFromJobId: uuid(),
    status: text({ enum: JOB_STATUSES }).notNull().default('planned'),
    driverId: uuid(),
    runOrder: integer().notNull(),
    serviceDate: date().notNull(),
    customer: text().notNull(),
    projectId: uuid(),
    originId: uuid(),
    destinationId: uuid(),
    windowStart: instant(),
    windowEnd: instant(),
    notes: text().notNull(),
    loadLines: jsonb().$type<LoadLine[]>().notNull(),
    requires: jsonb().$type<JobRequirements>().notNull(),
    version: integer().notNull().default(1),
    /** The latest version that the driver has opened; 0 when the job is new to the driver. */
    seenVersion: integer().notNull().default(0),
    /** The fields changed since seenVersion. */
    changedFields: jsonb().$type<VersionedJobField[]>().notNull().default([]),
    /** calculateInvoiceTotals, stored by every step, correction and edit so that SQL can sum it. */
    invoiceTotals: jsonb().$type<UnitTotals>(),
    completedAt: instant(),
    cancelledAt: instant(),
    withdrawnAt: instant(),
    withdrawalReason: text(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    defineCompanyPrimaryKey(table),
    defineCompanyForeignKey(table, table.copiedFromJobId, table),
    defineCompanyForeignKey(table, table.driverId, users),
    defineCompanyForeignKey(table, table.projectId, projects),
    defineCompanyForeignKey(table, table.originId, locations),
    defineCompanyForeignKey(table, table.destinationId, locations),
    uniqueIndex().on(table.companyId, table.jobNumber),
    index().on(table.companyId, table.serviceDate, table.jobNumber),
    index().on(table.companyId, table.customer, table.serviceDate, table.jobNumber),
    index().on(table.companyId, table.driverId, table.serviceDate, table.jobNumber),
    index().on(table.companyId, table.updatedAt),
    index().on(table.companyId, table.completedAt),
    index('jobs_unfinished_index')
      .on(table.companyId, table.driverId)
      .where(sql`status not in ('completed', 'cancelled') and withdrawn_at is null`),
  ],
);

/** SQL form of isJobUnfinished, with literals so that it matches jobs_unfinished_index. */
export const unfinishedJobCondition = sql`(${jobs.status} not in ('completed', 'cancelled') and ${jobs.withdrawnAt} is null)`;

/** The plan at every version: the edit history, and what an offline step is judged against. */
export const jobVersions = pgTable(
  'job_versions',
  {
    companyId: uuid().notNull(),
    jobId: uuid().notNull(),
    version: integer().notNull(),
    plan: jsonb().$type<JobPlan>().notNull(),
    changedFields: jsonb().$type<VersionedJobField[]>().notNull(),
    mutationId: uuid().notNull(),
    authorId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.jobId, table.version] }),
    defineCompanyForeignKey(table, table.jobId, jobs),
  ],
);

/** SQL form of getDocketSerial, with a literal so that queries match the expression indexes. */
export function buildDocketSerial(docketNo: AnyPgColumn): SQL {
  return sql`ltrim(${docketNo}, 'ABCDEFGHIJKLMNOPQRSTUVWXYZ')`;
}

export const jobSteps = pgTable(
  'job_steps',
  {
    ...companyRecordColumns,
    jobId: uuid().notNull(),
    receivedOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    kind: text({ enum: JOB_STEP_KINDS }).notNull(),
    driverId: uuid().notNull(),
    shiftId: uuid().notNull(),
    vehicleId: uuid().notNull(),
    /** The stop's location at jobVersion. */
    locationId: uuid(),
    jobVersion: integer().notNull(),
    quantities: jsonb().$type<StepQuantity[]>().notNull(),
    proofs: jsonb().$type<Proof[]>().notNull(),
    /** Copied from the docket proof, for search and duplicate detection. */
    docketNo: text(),
    occurredAt: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [
    defineCompanyPrimaryKey(table),
    defineCompanyForeignKey(table, table.jobId, jobs),
    defineCompanyForeignKey(table, table.shiftId, shifts),
    index().on(table.companyId, table.jobId),
    index().on(table.companyId, table.shiftId),
    index()
      .on(table.companyId, table.docketNo)
      .where(sql`docket_no is not null`),
    index('job_steps_docket_serial_index').on(table.companyId, buildDocketSerial(table.docketNo)),
    index().on(table.companyId, table.vehicleId, table.jobId),
  ],
);
