import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { OwnerDocuments } from '@/components/documents/OwnerDocuments';
import { MassLimitsCard } from '@/components/mass/MassLimitsCard';
import { PrestartCard } from '@/components/shifts/PrestartCard';
import { VehicleFaultsCard } from '@/components/shifts/VehicleFaultsCard';
import { VehicleSummaryCard } from '@/components/shifts/VehicleSummaryCard';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import { useRecord } from '@/hooks/sync/useRecords';

export default function MyVehicleRoute(): ReactNode {
  const shift = useActiveShift();
  const vehicle = useRecord('vehicles', shift?.vehicleId);
  const prestart = useRecord('checklistResults', shift?.prestartId);
  const header = <StackHeader title="My vehicle" />;

  if (!vehicle) {
    return (
      <Screen
        header={header}
        footer={
          <Button label="Choose a vehicle" onPress={() => router.push('/driver/shift/vehicle')} />
        }
      >
        <FirstSyncState>
          <EmptyState
            icon="bus-outline"
            title="You're not signed on"
            message="Choose a vehicle and pass its pre-start to see its limits, faults and documents."
          />
        </FirstSyncState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          variant="outline"
          icon="megaphone-outline"
          label="Report a problem"
          onPress={() => router.push('/driver/problem')}
        />
      }
    >
      <VehicleSummaryCard vehicle={vehicle} />
      <VehicleFaultsCard faults={vehicle.faults} />
      {prestart && <PrestartCard prestart={prestart} />}
      <MassLimitsCard vehicle={vehicle} />
      <OwnerDocuments ownerType="vehicle" ownerId={vehicle.id} />
    </Screen>
  );
}
