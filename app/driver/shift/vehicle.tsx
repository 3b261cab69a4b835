import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { VehicleCard } from '@/components/shifts/VehicleCard';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { List, ListToolbar } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useRecordList } from '@/hooks/sync/useRecords';
import { compareNames, compareStrings } from '@/server/src/domain/comparators';
import { isVehicleOutOfService } from '@/server/src/domain/vehicles';
import { returnToRun } from '@/utils/navigation';
import { matchesSearch } from '@/utils/search';

export default function VehicleSelectRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId?: string }>();
  const [query, setQuery] = useState('');
  const [latestShift] = [...useRecordList('shifts')].sort((first, second) =>
    compareStrings(second.startAt, first.startAt),
  );
  const isLastUsed = (vehicle: { id: string }): boolean => vehicle.id === latestShift?.vehicleId;
  const vehicles = useRecordList('vehicles')
    .filter(
      (vehicle) =>
        !vehicle.archivedAt && matchesSearch(query, [vehicle.rego, vehicle.configuration]),
    )
    .sort(
      (first, second) =>
        Number(isLastUsed(second)) - Number(isLastUsed(first)) ||
        Number(isVehicleOutOfService(first)) - Number(isVehicleOutOfService(second)) ||
        compareNames(first.rego, second.rego),
    );

  return (
    <Screen
      scrollable={false}
      header={<StackHeader title="Choose your vehicle" onClose={returnToRun} />}
      footer={<Button variant="outline" label="Skip for now" onPress={returnToRun} />}
    >
      <ListToolbar>
        {jobId !== undefined && (
          <Banner
            tone="info"
            icon="clipboard-outline"
            title="Pre-start first"
            message="Choose a vehicle and pass its pre-start to open this job."
          />
        )}
        <SearchField placeholder="Search by rego or type" value={query} onChange={setQuery} />
      </ListToolbar>
      <List
        data={vehicles}
        renderItem={({ item }) => (
          <VehicleCard
            vehicle={item}
            isLastUsed={isLastUsed(item)}
            onSelect={() =>
              router.push({
                pathname: '/driver/shift/prestart',
                params: { vehicleId: item.id, jobId },
              })
            }
          />
        )}
        ListEmptyComponent={
          <FirstSyncState>
            <EmptyState
              icon="bus-outline"
              title={query ? 'No matching vehicle' : 'No vehicles yet'}
              message={
                query
                  ? 'Check the rego, or ask your office to add it.'
                  : 'Ask your office to add your truck.'
              }
            />
          </FirstSyncState>
        }
      />
    </Screen>
  );
}
