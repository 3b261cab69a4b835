import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { ItemRow } from '@/components/ui/ItemRow';
import { Column, Row } from '@/components/ui/Layout';
import { MAX_AXLE_GROUPS } from '@/server/src/domain/vehicleDetails';
import type { VehicleForm } from '@/services/admin/vehicleForm';
import type { VehicleDetails } from '@/services/api/generated/api.schemas';
import { buildNextFieldProps } from '@/utils/formFocus';
import { MassField } from './MassField';

export function AxleGroupsCard({
  form,
}: {
  form: UseFormReturn<VehicleForm, unknown, VehicleDetails>;
}): ReactNode {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'axleGroups' });

  return (
    <Card>
      <ItemRow
        icon="git-commit-outline"
        title="Axle groups"
        detail="Optional. List them from front to rear."
      />
      {fields.map(({ id }, index) => (
        <Column key={id} role="group" aria-label={`Axle group ${index + 1}`} gap="sm">
          <Divider />
          <Row gap="xs">
            <Column grow>
              <FormTextField
                control={control}
                name={`axleGroups.${index}.name`}
                label={`Group ${index + 1} name`}
                {...buildNextFieldProps(form, `axleGroups.${index}.gmlKg`)}
              />
            </Column>
            <IconButton
              icon="trash-outline"
              label={`Remove group ${index + 1}`}
              onPress={() => remove(index)}
            />
          </Row>
          <Row gap="sm" align="flex-start">
            <Column grow>
              <MassField
                control={control}
                name={`axleGroups.${index}.gmlKg`}
                label="GML"
                aria-label={`Group ${index + 1} GML`}
                {...buildNextFieldProps(form, `axleGroups.${index}.cmlKg`)}
              />
            </Column>
            <Column grow>
              <MassField
                control={control}
                name={`axleGroups.${index}.cmlKg`}
                label="CML"
                aria-label={`Group ${index + 1} CML`}
              />
            </Column>
          </Row>
        </Column>
      ))}
      {fields.length < MAX_AXLE_GROUPS && (
        <Button
          size="compact"
          variant="outline"
          icon="add"
          label="Add axle group"
          onPress={() => append({ name: '', gmlKg: '', cmlKg: '' })}
        />
      )}
    </Card>
  );
}
