import { router } from 'expo-router';

/** The `driverId` route parameter of the unassigned jobs. */
export const UNASSIGNED_RUN_ID = 'unassigned';

/** Without `date`, the run follows today across midnight. */
export function openRun(driverId: string | null, date?: string): void {
  const query = date ? `?date=${date}` : '';
  router.push(`/allocator/runs/${driverId ?? UNASSIGNED_RUN_ID}${query}`);
}

export function openThread(driverId: string): void {
  router.push(`/allocator/messages/${driverId}`);
}

export function openNewJob(driverId: string | null, date: string): void {
  const driverQuery = driverId ? `&driverId=${driverId}` : '';
  router.push(`/allocator/jobs/create?date=${date}${driverQuery}`);
}
