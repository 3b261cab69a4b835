import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DriverCard } from '@/components/board/DriverCard';
import { FleetMap } from '@/components/board/FleetMap';
import { MapModeSwitch } from '@/components/board/MapModeSwitch';
import { PositionRow } from '@/components/board/PositionRow';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Row } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useBoard } from '@/hooks/board/useBoard';
import { useMapMode } from '@/hooks/board/useMapMode';
import { useToday } from '@/hooks/useClock';
import { openRun } from '@/utils/runNavigation';
import { formatCount } from '@/utils/textFormat';

export default function MapRoute(): ReactNode {
  const params = useLocalSearchParams<{ mode?: string }>();
  const mapMode = useMapMode(params.mode === 'list' ? 'list' : 'map');
  const drivers = useBoard(useToday()).drivers.filter(({ shift }) => shift);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedDriver = drivers.find(({ id }) => id === selectedId);
  const showsMap = mapMode.mode === 'map';

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader
          title="Truck positions"
          subtitle={`${formatCount(drivers.length, 'driver')} on shift`}
        />
      }
    >
      {showsMap && (
        <FleetMap
          isInteractive
          hasLabels
          drivers={drivers}
          onDriverPress={setSelectedId}
          onLoadTimeout={mapMode.reportLoadTimeout}
        />
      )}
      <Row style={styles.controls}>
        <MapModeSwitch mapMode={mapMode} />
        {mapMode.fallbackReason && (
          <Text grow color="muted">
            {mapMode.fallbackReason}
          </Text>
        )}
      </Row>
      {showsMap && selectedDriver && (
        <View style={styles.selection}>
          <DriverCard driver={selectedDriver} />
        </View>
      )}
      {!showsMap && (
        <List
          data={drivers}
          renderItem={({ item }) => (
            <Card padding="md" onPress={() => openRun(item.id)}>
              <PositionRow driver={item} />
            </Card>
          )}
          ListEmptyComponent={
            <FirstSyncState>
              <EmptyState
                icon="location-outline"
                title="Nobody is on shift"
                message="Trucks appear here when their drivers sign on."
              />
            </FirstSyncState>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, pointerEvents: 'box-none' },
  // The bottom offset leaves Google's logo visible, as its terms require.
  selection: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.huge },
});
