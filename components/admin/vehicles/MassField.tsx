import type { ComponentProps, ReactNode } from 'react';
import { FormTextField } from '@/components/ui/FormTextField';
import type { VehicleForm } from '@/services/admin/vehicleForm';
import type { VehicleDetails } from '@/services/api/generated/api.schemas';

export function MassField(
  props: ComponentProps<typeof FormTextField<VehicleForm, VehicleDetails>>,
): ReactNode {
  return <FormTextField keyboardType="number-pad" returnKeyType="done" suffix="kg" {...props} />;
}
