import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { ItemRow } from '@/components/ui/ItemRow';
import { useReferenceForm } from '@/hooks/admin/useReferenceForm';
import { MAX_FENCE_RADIUS_M, MIN_FENCE_RADIUS_M } from '@/server/src/domain/limits';
import { LOCATION_FORM } from '@/services/admin/locationForm';
import { buildNextFieldProps } from '@/utils/formFocus';
import { formatNumber } from '@/utils/textFormat';
import { AdminFormScreen } from '../AdminFormScreen';
import { CoordinatesField } from './CoordinatesField';

const RADIUS_HINT = `${MIN_FENCE_RADIUS_M} to ${formatNumber(MAX_FENCE_RADIUS_M)} m. Cover the gate and the queue.`;

export function LocationEditor({ locationId }: { locationId?: string }): ReactNode {
  const { form, ...screenProps } = useReferenceForm(LOCATION_FORM, locationId);
  const { control } = form;

  return (
    <AdminFormScreen {...screenProps}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        icon="location-outline"
        autoCapitalize="words"
        {...buildNextFieldProps(form, 'address')}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        icon="map-outline"
        autoCapitalize="words"
        {...buildNextFieldProps(form, 'coordinates')}
      />
      <Card>
        <ItemRow icon="radio-outline" title="Fence" detail="Waiting time is recorded inside it" />
        <CoordinatesField control={control} />
        <FormTextField
          control={control}
          name="radiusM"
          label="Radius"
          icon="resize-outline"
          suffix="m"
          keyboardType="number-pad"
          returnKeyType="done"
          hint={RADIUS_HINT}
        />
      </Card>
    </AdminFormScreen>
  );
}
