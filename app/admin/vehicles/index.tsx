import type { ReactNode } from 'react';
import { ReferenceListScreen } from '@/components/admin/ReferenceListScreen';
import type { BadgeProps } from '@/components/ui/Badge';
import { isVehicleOutOfService } from '@/server/src/domain/vehicles';
import type { Vehicle } from '@/services/api/generated/api.schemas';
import { describeVehicle } from '@/utils/adminFormat';
import { formatCount } from '@/utils/textFormat';

function getVehicleBadge(vehicle: Vehicle): BadgeProps | null {
  if (isVehicleOutOfService(vehicle)) return { tone: 'danger', label: 'Out of service' };
  if (vehicle.faults.length === 0) return null;
  return { tone: 'warning', label: formatCount(vehicle.faults.length, 'fault') };
}

export default function VehiclesRoute(): ReactNode {
  return (
    <ReferenceListScreen
      canImport
      entityType="vehicles"
      describeRecord={describeVehicle}
      getBadge={getVehicleBadge}
    />
  );
}
