import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { ItemRow } from '@/components/ui/ItemRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useReferenceForm } from '@/hooks/admin/useReferenceForm';
import { VEHICLE_FORM } from '@/services/admin/vehicleForm';
import { buildNextFieldProps } from '@/utils/formFocus';
import { AdminFormScreen } from '../AdminFormScreen';
import { AxleGroupsCard } from './AxleGroupsCard';
import { MassField } from './MassField';

export function VehicleEditor({ vehicleId }: { vehicleId?: string }): ReactNode {
  const { form, ...screenProps } = useReferenceForm(VEHICLE_FORM, vehicleId);
  const { control } = form;

  return (
    <AdminFormScreen {...screenProps}>
      <FormTextField
        control={control}
        name="rego"
        label="Rego"
        icon="card-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        {...buildNextFieldProps(form, 'configuration')}
      />
      <FormTextField
        control={control}
        name="configuration"
        label="Configuration"
        icon="bus-outline"
        placeholder="Truck and dog"
        {...buildNextFieldProps(form, 'gmlKg')}
      />
      <Card>
        <ItemRow
          icon="scale-outline"
          title="Mass limits"
          detail="From the vehicle's permit or notice"
        />
        <MassField
          control={control}
          name="gmlKg"
          label="General limit (GML)"
          {...buildNextFieldProps(form, 'cmlKg')}
        />
        <MassField
          control={control}
          name="cmlKg"
          label="Concessional limit (CML)"
          hint="Leave a CML blank if it is the same as the GML"
          {...buildNextFieldProps(form, 'tareKg')}
        />
        <MassField
          control={control}
          name="tareKg"
          label="Tare"
          hint="Optional. Used to suggest the gross mass."
        />
        <Controller
          control={control}
          name="cmlEnrolled"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              title="Enrolled in CML"
              detail={`Loads are checked against the ${value ? 'CML' : 'GML'}`}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Card>
      <AxleGroupsCard form={form} />
    </AdminFormScreen>
  );
}
