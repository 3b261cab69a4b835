import { useRecords } from '../sync/useRecords';

export function useOpenAlertCount(): number {
  return useRecords(
    (records) => Object.values(records.alerts).filter((alert) => !alert.resolvedAt).length,
  );
}
