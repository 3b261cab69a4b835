import { PROBLEM_DEFINITIONS } from '@/server/src/domain/problems';
import { reportProblem, resolveAlert } from '@/services/api/generated/api';
import type { ProblemReport } from '@/services/api/generated/api.schemas';
import { describePhotos, type OutboxOperation } from './operation';

const problemReport: OutboxOperation<ProblemReport & { id: string }> = {
  kind: 'capture',
  send: ({ id, ...report }, api) => reportProblem(id, report, api),
  // Drivers hold no alerts.
  apply: () => ({}),
  // jobId is not listed, so that a refused step of that job never holds the report back.
  getRecordIds: ({ id }) => ({ writes: [id] }),
  getMedia: ({ photoUrls }) => describePhotos(photoUrls),
  describe: ({ reason }) => ({
    icon: 'megaphone-outline',
    title: 'Problem report',
    detail: PROBLEM_DEFINITIONS[reason].label,
  }),
};

const alertResolution: OutboxOperation<{
  id: string;
  alertId: string;
  note: string;
  resolvedAt: string;
}> = {
  kind: 'edit',
  send: ({ id, alertId, note }, api) => resolveAlert(alertId, { mutationId: id, note }, api),
  apply({ alertId, note, resolvedAt }, records, userId) {
    const alert = records.alerts[alertId];
    if (!alert || alert.resolvedAt) return {};
    const vehicle = alert.vehicleId ? records.vehicles[alert.vehicleId] : undefined;
    const faults =
      vehicle?.faults.filter((fault) => fault.checklistResultId !== alert.checklistResultId) ?? [];
    return {
      alerts: [{ ...alert, resolvedAt, resolvedById: userId, resolutionNote: note }],
      vehicles: vehicle && [{ ...vehicle, faults }],
    };
  },
  getRecordIds: ({ alertId }) => ({ writes: [alertId] }),
  describe: ({ note }) => ({
    icon: 'checkmark-done-outline',
    title: 'Alert resolved',
    detail: note,
  }),
};

export const alertOperations = { alertResolution, problemReport };
