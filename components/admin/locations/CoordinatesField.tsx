import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useRuntime';
import { parseCoordinates } from '@/server/src/domain/coordinateParsing';
import { MAX_NOTE_LENGTH } from '@/server/src/domain/limits';
import { formatCoordinatesField, type LocationForm } from '@/services/admin/locationForm';
import type { LocationDetails } from '@/services/api/generated/api.schemas';
import type { CurrentPositionResult } from '@/services/device/location';
import { formatCentre } from '@/utils/adminFormat';

export function CoordinatesField({
  control,
}: {
  control: Control<LocationForm, unknown, LocationDetails>;
}): ReactNode {
  const { location, lifecycle } = useServices();
  const [status, setStatus] = useState<CurrentPositionResult['status'] | 'locating'>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'coordinates' });
  const parsed = parseCoordinates(value);

  async function fillCurrentPosition(): Promise<void> {
    setStatus('locating');
    const result = await location.requestCurrentPosition();
    setStatus(result.status);
    if (result.status === 'located') onChange(formatCoordinatesField(result));
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Coordinates"
        icon="pin-outline"
        placeholder="-33.86, 151.21"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_NOTE_LENGTH}
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        hint={
          parsed.problem
            ? 'Paste coordinates or a Google Maps link. Without them there is no fence.'
            : `Read as ${formatCentre(parsed.value)}`
        }
      />
      <Button
        size="compact"
        variant="outline"
        icon="locate-outline"
        label="Use my current position"
        isBusy={status === 'locating'}
        onPress={() => void fillCurrentPosition()}
      />
      {status === 'denied' && (
        <Banner
          tone="warning"
          icon="location-outline"
          title="Location access is off"
          message="Allow it in Settings, or paste the coordinates."
          onPress={() => void lifecycle.openSystemSettings()}
        />
      )}
      {status === 'unavailable' && (
        <Banner
          tone="warning"
          icon="location-outline"
          title="Couldn't find your position"
          message="Try again outdoors, or paste the coordinates."
        />
      )}
    </>
  );
}
