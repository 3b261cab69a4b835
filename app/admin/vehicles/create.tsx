import type { ReactNode } from 'react';
import { VehicleEditor } from '@/components/admin/vehicles/VehicleEditor';

export default function CreateVehicleRoute(): ReactNode {
  return <VehicleEditor />;
}
