import { randomUUID } from 'node:crypto';
import { buildJobPlan } from '../../support/apiActions.ts';
import {
  ALLOCATOR_ONLY,
  ALLOCATOR_RECORD,
  ANY_USER,
  DRIVER_CAPTURE,
  DRIVER_RECORD,
} from '../policies.ts';

function buildFullPlan({ company, projectId, shift, now }) {
  return buildJobPlan(company, {
    projectId,
    windowStart: shift.startAt,
    windowEnd: now,
    requires: { checklistTemplateIds: [company.restraintTemplate.id] },
  });
}

export const jobRows = {
  getJob: {
    ...DRIVER_RECORD,
    buildRequest: ({ completedJob }) => ({ params: { jobId: completedJob.id } }),
  },
  getJobTimeline: {
    ...ALLOCATOR_RECORD,
    buildRequest: ({ startedJob }) => ({ params: { jobId: startedJob.id } }),
  },
  searchJobs: {
    ...ALLOCATOR_ONLY,
    buildRequest: ({ completedJob: { serviceDate } }) => ({
      query: { from: serviceDate, to: serviceDate, query: 'Customer', status: 'completed' },
    }),
  },
  listJobSuggestions: { ...ANY_USER, buildRequest: () => ({}) },
  saveJob: {
    ...ALLOCATOR_RECORD,
    buildRequest: (scenario) => ({
      params: { jobId: scenario.plannedJob.id },
      json: { mutationId: randomUUID(), baseVersion: 1, plan: buildFullPlan(scenario) },
    }),
  },
  createJobs: {
    ...ALLOCATOR_ONLY,
    foreignAdmin: 400,
    buildRequest: (scenario) => ({
      params: { batchId: randomUUID() },
      json: {
        jobIds: [randomUUID()],
        plan: buildFullPlan(scenario),
        copiedFromJobId: scenario.completedJob.id,
      },
    }),
  },
  createDriverJob: {
    ...DRIVER_CAPTURE,
    otherDriver: 403,
    ignoredReferences: ['json.copiedFromJobId'],
    buildRequest: (scenario) => ({
      params: { jobId: randomUUID() },
      json: {
        plan: buildFullPlan(scenario),
        copiedFromJobId: scenario.completedJob.id,
        newLocations: [],
        startStep: { id: randomUUID(), shiftId: scenario.shift.id, occurredAt: scenario.now },
      },
    }),
  },
  markJobSeen: {
    ...DRIVER_CAPTURE,
    buildRequest: ({ plannedJob }) => ({
      params: { jobId: plannedJob.id },
      json: { mutationId: randomUUID(), version: 1 },
    }),
  },
  reorderRun: {
    ...ALLOCATOR_ONLY,
    ignoredReferences: ['json.driverId', 'json.jobIds.0'],
    buildRequest: ({ plannedJob: { id, driverId, serviceDate } }) => ({
      json: { mutationId: randomUUID(), driverId, serviceDate, jobIds: [id] },
    }),
  },
  reassignJobs: {
    ...ALLOCATOR_RECORD,
    buildRequest: ({ company, plannedJob }) => ({
      json: { mutationId: randomUUID(), driverId: company.otherDriver.id, jobIds: [plannedJob.id] },
    }),
  },
  cancelJob: {
    ...ALLOCATOR_RECORD,
    buildRequest: ({ plannedJob }) => ({
      params: { jobId: plannedJob.id },
      json: { mutationId: randomUUID() },
    }),
  },
  withdrawJob: {
    ...ALLOCATOR_RECORD,
    buildRequest: ({ startedJob }) => ({
      params: { jobId: startedJob.id },
      json: { mutationId: randomUUID(), reason: 'Site closed' },
    }),
  },
};
