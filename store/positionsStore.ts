import { createStore, type StoreApi } from 'zustand';
import type { Position } from '@/services/api/generated/api.schemas';

/** Each driver's latest position, by driverId. Apart from the records, so it re-renders little. */
export type PositionsStore = StoreApi<Record<string, Position>>;

export function createPositionsStore(): PositionsStore {
  return createStore(() => ({}));
}

export function mergePositions(store: PositionsStore, positions: Position[]): void {
  const changedPositions = positions.filter(
    ({ driverId, at }) => at !== store.getState()[driverId]?.at,
  );
  store.setState(
    Object.fromEntries(changedPositions.map((position) => [position.driverId, position])),
  );
}
