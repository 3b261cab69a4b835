import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditGate } from '@/components/admin/EditGate';
import { LocationEditor } from '@/components/admin/locations/LocationEditor';

export default function EditLocationRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditGate entityType="locations" recordId={id}>
      <LocationEditor locationId={id} />
    </EditGate>
  );
}
