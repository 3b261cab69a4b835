import { resolveAlert } from '@/services/api/generated/api';
import type { OutboxOperation } from './operation';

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

export const alertOperations = { alertResolution };
