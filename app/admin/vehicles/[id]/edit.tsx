import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditGate } from '@/components/admin/EditGate';
import { VehicleEditor } from '@/components/admin/vehicles/VehicleEditor';

export default function EditVehicleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditGate entityType="vehicles" recordId={id}>
      <VehicleEditor vehicleId={id} />
    </EditGate>
  );
}
