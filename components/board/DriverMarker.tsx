import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { borderWidths, lightColors, radius, sizes, spacing } from '@/constants/theme';
import { useDriverPosition } from '@/hooks/board/useDriverPosition';
import { useServices } from '@/hooks/useRuntime';
import type { BoardDriver } from '@/services/board/board';
import { getDriverStatus, type DriverStatus } from '@/services/board/driverStatus';
import { formatInitials } from '@/utils/textFormat';

/** The same in both themes: the white ring separates a marker from any map. */
const MARKER_COLORS: Record<DriverStatus['kind'], string> = {
  onShift: lightColors.primary,
  waiting: lightColors.warningText,
  noSignal: lightColors.muted,
  offShift: lightColors.muted,
};

interface DriverMarkerProps {
  driver: BoardDriver;
  /** Passed in, so that the whole fleet shares one timer. */
  now: string;
  onPress: (driverId: string) => void;
}

export const DriverMarker = memo(function DriverMarker({
  driver,
  now,
  onPress,
}: DriverMarkerProps): ReactNode {
  const { MapMarker } = useServices().maps;
  const position = useDriverPosition(driver.id);
  if (!position) return null;
  const status = getDriverStatus(driver, position, now);
  const initials = formatInitials(driver.name);

  return (
    <MapMarker
      key={`${status.kind}.${initials}`}
      lat={position.lat}
      lng={position.lng}
      label={`Map marker: ${driver.name}, ${status.label}`}
      onPress={() => onPress(driver.id)}
    >
      <View style={styles.target}>
        <View style={[styles.disc, { backgroundColor: MARKER_COLORS[status.kind] }]}>
          <Text variant="small" color="onPrimary" allowFontScaling={false}>
            {initials}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
});

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs + spacing.xxs,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.marker,
    borderRadius: radius.pill,
    borderColor: lightColors.onPrimary,
  },
});
