import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ItemRow } from '@/components/ui/ItemRow';
import { useServices } from '@/hooks/useRuntime';
import type { Geofence } from '@/server/src/domain/geofence';
import { formatCentre } from '@/utils/adminFormat';
import { formatNumber } from '@/utils/textFormat';
import { showToast } from '@/utils/toast';

export function FenceCard({ lat, lng, radiusM }: Geofence): ReactNode {
  const { links } = useServices();

  function openMap(): void {
    links
      .openUrl(`https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`)
      .catch(() => showToast('danger', "Couldn't open a map"));
  }

  return (
    <Card>
      <ItemRow icon="radio-outline" title="Fence" detail="Waiting time is recorded inside it" />
      <DetailRow label="Centre" value={formatCentre({ lat, lng })} />
      <DetailRow label="Radius" value={`${formatNumber(radiusM)} m`} />
      <Button
        size="compact"
        variant="outline"
        icon="map-outline"
        label="Check on a map"
        onPress={openMap}
      />
    </Card>
  );
}
