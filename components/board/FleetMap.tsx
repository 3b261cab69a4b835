import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { sizes, spacing } from '@/constants/theme';
import { useSession } from '@/hooks/session/useSession';
import { useRecordList } from '@/hooks/sync/useRecords';
import { useNow } from '@/hooks/useClock';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useRuntime';
import { useIsDark } from '@/hooks/useTheme';
import type { BoardDriver } from '@/services/board/board';
import { calculateMapBounds, type MapBounds } from '@/utils/mapBounds';
import { DriverMarker } from './DriverMarker';

const TILE_TIMEOUT_MS = 10_000;
const STATUS_RESOLUTION_MS = 30_000;
const AUSTRALIA_BOUNDS: MapBounds = { south: -44, west: 113, north: -10, east: 154 };
/** Keeps the markers clear of the edges and of the controls along the top. */
const MAP_PADDING = {
  top: sizes.touchTarget + spacing.xxl,
  right: spacing.huge,
  bottom: spacing.xl,
  left: spacing.huge,
};

/** Frames the trucks, or the company's locations until a truck has reported. */
function useFleetBounds(drivers: BoardDriver[]): MapBounds {
  const locations = useRecordList('locations');
  const locationBounds = useMemo(
    () =>
      calculateMapBounds(
        locations.flatMap(({ lat, lng, archivedAt }) =>
          lat === null || lng === null || archivedAt ? [] : { lat, lng },
        ),
      ),
    [locations],
  );
  const fleetBounds = useStore(
    useSession().positionsStore,
    useShallow((positions) => calculateMapBounds(drivers.flatMap(({ id }) => positions[id] ?? []))),
  );
  return fleetBounds ?? locationBounds ?? AUSTRALIA_BOUNDS;
}

interface FleetMapProps {
  drivers: BoardDriver[];
  isInteractive: boolean;
  hasLabels: boolean;
  onDriverPress: (driverId: string) => void;
  onLoadTimeout: () => void;
}

/** Fills its parent. */
export function FleetMap({
  drivers,
  isInteractive,
  hasLabels,
  onDriverPress,
  onLoadTimeout,
}: FleetMapProps): ReactNode {
  const { MapView } = useServices().maps;
  const bounds = useFleetBounds(drivers);
  const now = useNow(STATUS_RESOLUTION_MS);
  const isDark = useIsDark();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isLoaded, setIsLoaded] = useState(false);

  // A hidden map draws no tiles, so only time on screen counts.
  const isAwaitingTiles = !isLoaded && isFocused && isForeground;
  useEffect(() => {
    if (!isAwaitingTiles) return undefined;
    const timer = setTimeout(onLoadTimeout, TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingTiles, onLoadTimeout]);

  return (
    <MapView
      bounds={bounds}
      padding={MAP_PADDING}
      isInteractive={isInteractive}
      isDark={isDark}
      onLoaded={() => setIsLoaded(true)}
    >
      {drivers.map((driver) => (
        <DriverMarker
          key={driver.id}
          driver={driver}
          now={now}
          hasLabel={hasLabels}
          onPress={onDriverPress}
        />
      ))}
    </MapView>
  );
}
