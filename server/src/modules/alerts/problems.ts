import { describeProblem, PROBLEM_DEFINITIONS } from '../../domain/problems.ts';
import { loadJobForCapture } from '../jobs/captureAccess.ts';
import { attachMedia } from '../media/service.ts';
import type { Mutation } from '../sync/mutation.ts';
import type { ProblemReport } from './schemas.ts';
import { raiseAlert } from './service.ts';

export async function reportProblem(
  mutation: Mutation,
  alertId: string,
  report: ProblemReport,
): Promise<void> {
  const { reason, photoUrls, jobId, vehicleId, reportedAt } = report;
  if (jobId) await loadJobForCapture(mutation, jobId);
  await attachMedia(mutation, photoUrls, 'alerts', alertId);
  await raiseAlert(mutation, {
    id: alertId,
    kind: 'reported_problem',
    priority: PROBLEM_DEFINITIONS[reason].isUrgent ? 'high' : 'normal',
    detail: describeProblem(report),
    photoUrls,
    jobId,
    vehicleId,
    createdAt: reportedAt < mutation.now ? reportedAt : mutation.now,
  });
}
