import { Fragment, useState, type ReactNode } from 'react';
import { Controller, useController, useFieldArray, useFormContext } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Layout';
import { NumberField } from '@/components/ui/NumberField';
import { SelectSheet } from '@/components/ui/SelectSheet';
import { Text } from '@/components/ui/Text';
import { UNIT_OPTIONS } from '@/constants/jobLabels';
import { useJobSuggestions } from '@/hooks/jobs/useJobSuggestions';
import { MAX_LOAD_LINES } from '@/server/src/domain/limits';
import { UNIT_SYMBOLS } from '@/server/src/domain/quantities';
import { buildEmptyLoadLine, type JobForm } from '@/services/jobs/jobForm';
import { FormSection } from './FormSection';
import { SuggestionField } from './SuggestionField';

function LoadLineFields({ index, products }: { index: number; products: string[] }): ReactNode {
  const { control, setFocus } = useFormContext<JobForm>();
  const {
    field: { value: unit, onChange: setUnit },
  } = useController({ control, name: `loadLines.${index}.unit` });
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);
  const labelSuffix = index > 0 ? ` ${index + 1}` : '';
  return (
    <>
      <SuggestionField
        name={`loadLines.${index}.product`}
        label={`Product${labelSuffix}`}
        suggestions={products}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(`loadLines.${index}.plannedQty`)}
      />
      <Column gap="xs">
        <Text variant="label" color="muted">
          Planned quantity
        </Text>
        <Controller
          control={control}
          name={`loadLines.${index}.plannedQty`}
          render={({ field, fieldState }) => (
            <NumberField
              ref={field.ref}
              label={`Quantity${labelSuffix}`}
              unit={UNIT_SYMBOLS[unit]}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onPressUnit={() => setIsChoosingUnit(true)}
            />
          )}
        />
      </Column>
      {isChoosingUnit && (
        <SelectSheet
          title="Unit"
          options={UNIT_OPTIONS}
          selectedId={unit}
          onSelect={setUnit}
          onClose={() => setIsChoosingUnit(false)}
        />
      )}
    </>
  );
}

export function LoadSection(): ReactNode {
  const { fields, append, remove } = useFieldArray<JobForm, 'loadLines'>({ name: 'loadLines' });
  const { products } = useJobSuggestions();
  return (
    <FormSection icon="cube-outline" title="Load">
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <LoadLineFields index={index} products={products} />
          {fields.length > 1 && (
            <>
              <Button
                size="compact"
                variant="dangerText"
                icon="trash-outline"
                label={`Remove product ${index + 1}`}
                onPress={() => remove(index)}
              />
              <Divider />
            </>
          )}
        </Fragment>
      ))}
      {fields.length < MAX_LOAD_LINES && (
        <Button
          size="compact"
          variant="text"
          icon="add"
          label="Add another product"
          onPress={() => append(buildEmptyLoadLine())}
        />
      )}
    </FormSection>
  );
}
