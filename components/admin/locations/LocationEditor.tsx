import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { ItemRow } from '@/components/ui/ItemRow';
import { useAdminForm } from '@/hooks/admin/useAdminForm';
import { useRecord, useRecordList } from '@/hooks/sync/useRecords';
import { MAX_FENCE_RADIUS_M, MIN_FENCE_RADIUS_M } from '@/server/src/domain/limits';
import {
  BLANK_LOCATION_FORM,
  convertLocationToForm,
  createLocationSchema,
} from '@/services/admin/locationForm';
import { formatNumber } from '@/utils/textFormat';
import { AdminFormScreen } from '../AdminFormScreen';
import { buildNextFieldProps } from '../nextFieldProps';
import { CoordinatesField } from './CoordinatesField';

const RADIUS_HINT = `${MIN_FENCE_RADIUS_M} to ${formatNumber(MAX_FENCE_RADIUS_M)} m. Cover the gate and the queue.`;

export function LocationEditor({ locationId }: { locationId?: string }): ReactNode {
  const location = useRecord('locations', locationId);
  const { form, ...actions } = useAdminForm({
    entity: 'locationSave',
    recordId: locationId,
    storedValues: location ? convertLocationToForm(location) : BLANK_LOCATION_FORM,
    convertToForm: convertLocationToForm,
    schema: createLocationSchema(useRecordList('locations'), locationId),
    savedMessage: 'Location saved',
  });
  const { control } = form;

  return (
    <AdminFormScreen
      title={locationId ? 'Edit location' : 'New location'}
      saveLabel="Save location"
      {...actions}
    >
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
