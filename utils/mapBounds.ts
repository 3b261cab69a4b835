import type { Coordinates } from '@/server/src/domain/geofence';

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** About 1 km. */
const GRID_DEGREES = 0.01;

/**
 * Returns a box around `points`, or null when there are none. The box is aligned to a grid, so it
 * always has an area, and most movements of a point leave it unchanged.
 */
export function calculateMapBounds(points: Coordinates[]): MapBounds | null {
  if (points.length === 0) return null;
  const rowIndexes = points.map(({ lat }) => Math.round(lat / GRID_DEGREES));
  const columnIndexes = points.map(({ lng }) => Math.round(lng / GRID_DEGREES));
  return {
    south: (Math.min(...rowIndexes) - 1) * GRID_DEGREES,
    west: (Math.min(...columnIndexes) - 1) * GRID_DEGREES,
    north: (Math.max(...rowIndexes) + 1) * GRID_DEGREES,
    east: (Math.max(...columnIndexes) + 1) * GRID_DEGREES,
  };
}
