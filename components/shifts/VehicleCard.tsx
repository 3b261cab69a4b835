import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { LinkCard } from '@/components/ui/LinkCard';
import { isVehicleOutOfService } from '@/server/src/domain/vehicles';
import type { Vehicle } from '@/services/api/generated/api.schemas';
import { showToast } from '@/utils/toast';

interface VehicleCardProps {
  vehicle: Vehicle;
  isLastUsed: boolean;
  onSelect: () => void;
}

export function VehicleCard({ vehicle, isLastUsed, onSelect }: VehicleCardProps): ReactNode {
  const { rego, configuration } = vehicle;
  if (isVehicleOutOfService(vehicle)) {
    return (
      <LinkCard
        icon="construct-outline"
        tone="danger"
        title={rego}
        detail={configuration}
        trailing={<Badge tone="danger" label="Out of service" />}
        onPress={() =>
          showToast('warning', `${rego} is out of service`, 'Your allocator has to clear it first.')
        }
      />
    );
  }
  return (
    <LinkCard
      icon="bus-outline"
      title={rego}
      detail={configuration}
      trailing={isLastUsed && <Badge tone="success" label="Last used" />}
      onPress={onSelect}
    />
  );
}
