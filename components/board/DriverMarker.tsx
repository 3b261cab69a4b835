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
  /** False draws a dot without the rego. */
  hasLabel: boolean;
  onPress: (driverId: string) => void;
}

export const DriverMarker = memo(function DriverMarker({
  driver,
  now,
  hasLabel,
  onPress,
}: DriverMarkerProps): ReactNode {
  const { MapMarker } = useServices().maps;
  const position = useDriverPosition(driver.id);
  if (!position) return null;
  const status = getDriverStatus(driver, position, now);
  const text = driver.rego ?? formatInitials(driver.name);
  const backgroundColor = MARKER_COLORS[status.kind];

  return (
    <MapMarker
      key={`${status.kind}.${hasLabel && text}`}
      lat={position.lat}
      lng={position.lng}
      label={`Map marker: ${driver.name}, ${status.label}`}
      onPress={() => onPress(driver.id)}
    >
      <View style={styles.target}>
        <View style={[styles.marker, hasLabel ? styles.pill : styles.dot, { backgroundColor }]}>
          {hasLabel && (
            <Text variant="small" color="onPrimary" numberOfLines={1} allowFontScaling={false}>
              {text}
            </Text>
          )}
        </View>
      </View>
    </MapMarker>
  );
});

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  dot: { width: spacing.md, height: spacing.md },
  marker: {
    borderWidth: borderWidths.strong,
    borderRadius: radius.pill,
    borderColor: lightColors.onPrimary,
  },
});
