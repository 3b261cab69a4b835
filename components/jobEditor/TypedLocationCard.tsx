import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/ItemRow';
import { useServices } from '@/hooks/useRuntime';
import { DEFAULT_FENCE_RADIUS_M } from '@/server/src/domain/fenceRadius';
import type { TypedLocation } from '@/services/api/generated/api.schemas';
import { generateId } from '@/utils/ids';

interface TypedLocationCardProps {
  name: string;
  onAdd: (location: TypedLocation) => void;
}

/** Offers to add `name` as a new location, with or without the phone's position. */
export function TypedLocationCard({ name, onAdd }: TypedLocationCardProps): ReactNode {
  const { location, lifecycle } = useServices();
  const position = useMutation({ mutationFn: () => location.requestCurrentPosition() });

  function addLocation(lat: number | null, lng: number | null): void {
    onAdd({ id: generateId(), name, lat, lng, radiusM: DEFAULT_FENCE_RADIUS_M });
  }

  function addAtCurrentPosition(): void {
    position.mutate(undefined, {
      onSuccess(result) {
        if (result.status === 'located') addLocation(result.lat, result.lng);
      },
    });
  }

  return (
    <Card>
      <ItemRow icon="add" tone="success" title={name} detail="New place" />
      {position.data?.status === 'denied' && (
        <Banner
          tone="warning"
          icon="location-outline"
          title="Location is off"
          message="Allow it in Settings, or add the name only."
          onPress={() => void lifecycle.openSystemSettings()}
        />
      )}
      {position.data?.status === 'unavailable' && (
        <Banner
          tone="warning"
          icon="location-outline"
          title="No GPS signal"
          message="Try again, or add the name only."
        />
      )}
      <Button
        size="compact"
        variant="outline"
        label="Add the name only"
        onPress={() => addLocation(null, null)}
      />
      <Button
        size="compact"
        variant="outline"
        icon="locate-outline"
        label="Add it where I am now"
        isBusy={position.isPending}
        onPress={addAtCurrentPosition}
      />
    </Card>
  );
}
