import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { ItemRow } from '@/components/ui/ItemRow';
import { MASS_SCHEME_LABELS } from '@/constants/massLabels';
import { formatKg, getMassLimits } from '@/server/src/domain/mass';
import type { Vehicle } from '@/services/api/generated/api.schemas';

export function MassLimitsCard({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { scheme, grossKg, axleGroups } = getMassLimits(vehicle);
  return (
    <Card>
      <ItemRow
        icon="speedometer-outline"
        title="Mass limits"
        trailing={<Badge tone="info" label={MASS_SCHEME_LABELS[scheme]} />}
      />
      <DetailRow label="Gross" value={formatKg(grossKg)} />
      {scheme === 'cml' && (
        <DetailRow label="Gross under general limits" value={formatKg(vehicle.gmlKg)} />
      )}
      {axleGroups.length > 0 && <Divider />}
      {axleGroups.map(({ name, limitKg }, index) => (
        <DetailRow key={index} label={name} value={formatKg(limitKg)} />
      ))}
    </Card>
  );
}
