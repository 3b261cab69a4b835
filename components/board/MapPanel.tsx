import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { borderWidths, radius, spacing } from '@/constants/theme';
import type { MapModeState } from '@/hooks/board/useMapMode';
import { createStylesHook } from '@/hooks/useTheme';
import type { BoardDriver } from '@/services/board/board';
import { openRun } from '@/utils/runNavigation';
import { FleetMap } from './FleetMap';
import { MapModeSwitch } from './MapModeSwitch';
import { PositionRow } from './PositionRow';

const MAP_HEIGHT = 196;
const MAX_LISTED_DRIVERS = 4;
/** More markers than this overlap at MAP_HEIGHT, so they become dots that open the full map. */
const MAX_LABELLED_MARKERS = 12;

function openFullMap(): void {
  router.push('/allocator/map');
}

function openFullList(): void {
  router.push('/allocator/map?mode=list');
}

interface MapPanelProps {
  /** The drivers on shift. */
  drivers: BoardDriver[];
  mapMode: MapModeState;
}

export function MapPanel({ drivers, mapMode }: MapPanelProps): ReactNode {
  const styles = useStyles();
  const { mode, fallbackReason, reportLoadTimeout } = mapMode;
  const hasLabels = drivers.length <= MAX_LABELLED_MARKERS;

  return (
    <View style={[styles.frame, mode === 'map' && styles.map]}>
      {mode === 'map' && (
        <FleetMap
          drivers={drivers}
          isInteractive={false}
          hasLabels={hasLabels}
          onDriverPress={hasLabels ? openRun : openFullMap}
          onLoadTimeout={reportLoadTimeout}
        />
      )}
      <Row justify="space-between" style={styles.controls}>
        <MapModeSwitch mapMode={mapMode} />
        <View style={styles.frame}>
          <IconButton
            icon="expand-outline"
            label="Full screen"
            onPress={mode === 'map' ? openFullMap : openFullList}
          />
        </View>
      </Row>
      {mode === 'list' && (
        <Column style={styles.list}>
          {fallbackReason && <Text color="muted">{fallbackReason}</Text>}
          {drivers.length === 0 && <Text>Trucks appear here when their drivers sign on.</Text>}
          {drivers.slice(0, MAX_LISTED_DRIVERS).map((driver) => (
            <PositionRow key={driver.id} driver={driver} />
          ))}
          {drivers.length > MAX_LISTED_DRIVERS && (
            <Button
              size="compact"
              variant="outline"
              label={`Show all ${drivers.length}`}
              onPress={openFullList}
            />
          )}
        </Column>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    map: { height: MAP_HEIGHT },
    controls: { padding: spacing.sm, pointerEvents: 'box-none' },
    list: { padding: spacing.md, paddingTop: spacing.xs },
  }),
);
