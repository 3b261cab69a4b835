import { useStore } from 'zustand';
import type { Position } from '@/services/api/generated/api.schemas';
import { useSession } from '../session/useSession';

export function useDriverPosition(driverId: string): Position | undefined {
  return useStore(useSession().positionsStore, (positions) => positions[driverId]);
}
