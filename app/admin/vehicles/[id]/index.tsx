import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '@/components/admin/MissingRecordScreen';
import { ReferenceDetailScreen } from '@/components/admin/ReferenceDetailScreen';
import { VehicleFaults } from '@/components/admin/vehicles/VehicleFaults';
import { OwnerDocuments } from '@/components/documents/OwnerDocuments';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ItemRow } from '@/components/ui/ItemRow';
import { useRecord } from '@/hooks/sync/useRecords';
import { formatKg } from '@/server/src/domain/mass';

export default function VehicleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const vehicle = useRecord('vehicles', id);
  if (!vehicle) return <MissingRecordScreen entityType="vehicles" />;

  const { configuration, gmlKg, cmlKg, cmlEnrolled, tareKg, axleGroups, faults } = vehicle;
  return (
    <ReferenceDetailScreen entityType="vehicles" record={vehicle} summary={configuration}>
      <VehicleFaults faults={faults} />
      <Card>
        <ItemRow
          icon="scale-outline"
          title="Mass limits"
          detail={cmlEnrolled ? 'Enrolled in CML, so the CML applies' : 'The GML applies'}
        />
        <DetailRow label="General limit (GML)" value={formatKg(gmlKg)} />
        <DetailRow label="Concessional limit (CML)" value={formatKg(cmlKg)} />
        <DetailRow label="Tare" value={tareKg === null ? 'Not set' : formatKg(tareKg)} />
      </Card>
      <Card>
        <ItemRow
          icon="git-commit-outline"
          title="Axle groups"
          detail={axleGroups.length > 0 ? 'GML / CML' : 'None, so only the gross mass is checked'}
        />
        {axleGroups.map((group) => (
          <DetailRow
            key={group.name}
            label={group.name}
            value={`${formatKg(group.gmlKg)} / ${formatKg(group.cmlKg)}`}
          />
        ))}
      </Card>
      <OwnerDocuments ownerType="vehicle" ownerId={id} />
    </ReferenceDetailScreen>
  );
}
