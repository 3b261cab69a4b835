import { useStore } from 'zustand';
import type { TrackingStatus } from '@/services/tracking/taskRegistration';
import { useSession } from '../session/useSession';

export function useTrackingStatus(): TrackingStatus | null {
  return useStore(useSession().tracker.statusStore, (state) => state.status);
}
