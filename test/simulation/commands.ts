import { randomUUID } from 'node:crypto';
import { pickJobPlan } from '@/server/src/domain/jobPlans';
import { isJobUnfinished } from '@/server/src/domain/jobs';
import { getNextStepKind } from '@/server/src/domain/jobSteps';
import { compareRunOrder } from '@/server/src/domain/runs';
import { buildJobPlan } from '@/server/test/support/apiActions';
import { queueJobEdit } from '@/services/jobs/jobEdits';
import {
  buildPodCaptures,
  queueMassRecord,
  queueRestEvent,
  queueStep,
} from '@/test/support/sessionActions';
import { getRecords } from '@/test/support/testRuntime';
import { relaunchClient } from './simulation';

const MS_PER_DAY = 86_400_000;

/** Returns the unfinished jobs of `driverId` that `session` shows, in run order. */
function listRunJobs(session, driverId) {
  return Object.values(getRecords(session).jobs)
    .filter((job) => job.driverId === driverId && isJobUnfinished(job))
    .sort(compareRunOrder);
}

function selectRunJob(session, driverId, jobIndex) {
  const jobs = listRunJobs(session, driverId);
  return jobs[jobIndex % jobs.length];
}

const driverCommands = {
  async recordSteps({ queued }, { session }, { stepCount }) {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      const [job] = listRunJobs(session, session.userId);
      if (!job) return;
      const kind = getNextStepKind(job.steps);
      const captures =
        kind === 'complete'
          ? await buildPodCaptures(session)
          : { stepId: randomUUID(), proofs: [] };
      await queueStep(session, job.id, kind, captures);
      queued.captureIds.push(captures.stepId);
      for (const { photoUrls, signatureUrl } of captures.proofs) {
        queued.mediaUrls.push(...photoUrls, signatureUrl);
      }
    }
  },

  async recordMass({ queued }, { session }) {
    const [job] = listRunJobs(session, session.userId);
    if (job) queued.captureIds.push(await queueMassRecord(session, job.id));
  },

  async recordRest({ queued }, { session }) {
    queued.captureIds.push(await queueRestEvent(session, 'rest_start'));
    queued.captureIds.push(await queueRestEvent(session, 'rest_end'));
  },

  async sendMessage({ queued }, { session: { outbox, userId } }) {
    const id = randomUUID();
    const sentAt = new Date().toISOString();
    await outbox.enqueue('message', { id, threadDriverId: userId, body: 'Running late', sentAt });
    queued.captureIds.push(id);
  },
};

const allocatorCommands = {
  async createJob({ company, queued }, { session }, { driverName }) {
    const jobId = randomUUID();
    await session.outbox.enqueue('jobBatch', {
      id: randomUUID(),
      jobIds: [jobId],
      plan: buildJobPlan(company, { driverId: company[driverName].id }),
      copiedFromJobId: null,
      createdAt: new Date().toISOString(),
    });
    queued.jobIds.push(jobId);
  },

  async editJob({ company, queued }, { session }, { driverName, jobIndex }) {
    const job = selectRunJob(session, company[driverName].id, jobIndex);
    if (!job) return;
    const edit = { id: randomUUID(), jobId: job.id, notes: `Edit ${queued.edits.length}` };
    await queueJobEdit(session, job, { ...pickJobPlan(job), notes: edit.notes }, edit.id);
    queued.edits.push(edit);
  },

  async reassignJob({ company }, { session }, { driverName, jobIndex }) {
    const job = selectRunJob(session, company[driverName].id, jobIndex);
    if (!job) return;
    await session.outbox.enqueue('jobReassignment', {
      id: randomUUID(),
      jobIds: [job.id],
      driverId: driverName === 'driver' ? company.otherDriver.id : company.driver.id,
    });
  },

  async cancelJob({ company }, { session }, { driverName, jobIndex }) {
    const job = selectRunJob(session, company[driverName].id, jobIndex);
    if (job?.status !== 'planned') return;
    await session.outbox.enqueue('jobCancellation', {
      id: randomUUID(),
      jobId: job.id,
      cancelledAt: new Date().toISOString(),
    });
  },

  async reverseRun({ company }, { session }, { driverName }) {
    const driverId = company[driverName].id;
    const jobs = listRunJobs(session, driverId).reverse();
    if (jobs.length < 2) return;
    await session.outbox.enqueue('runOrder', {
      id: randomUUID(),
      driverId,
      serviceDate: jobs[0].serviceDate,
      jobIds: jobs.map(({ id }) => id),
    });
  },
};

const deviceCommands = {
  setOffline: (_simulation, { device }, { isOffline }) => device.setOffline(isOffline),
  /** A paused socket is dead without being closed. Resuming it delivers its pages late. */
  pauseSocket: (_simulation, { device }) => device.network.sockets.at(-1).pause(),
  resumeSocket: (_simulation, { device }) => device.network.sockets.at(-1).resume(),
  terminateSocket: (_simulation, { device }) => device.network.sockets.at(-1).terminate(),
  startSync: (_simulation, { session }) => void session.syncNow(),
  advanceTimers: (_simulation, _client, { durationMs }) => jest.advanceTimersByTime(durationMs),
  expireWorkingSet: (_simulation, { device }) => device.advanceClock(MS_PER_DAY),

  async restartApp(_simulation, client, { writeCount }) {
    await client.appProcess.killAfterWrites(writeCount);
    await relaunchClient(client);
  },
};

const COMMANDS = {
  ...driverCommands,
  ...allocatorCommands,
  ...deviceCommands,
  observeServer: (simulation) => simulation.observeServer(),
};

/** A command acts on what its client shows, and does nothing when it has no job to act on. */
export async function runCommand(simulation, command) {
  const client = simulation.clients.find(({ name }) => name === command.clientName);
  await COMMANDS[command.name](simulation, client, command);
}
