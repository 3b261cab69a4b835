import { Fragment, type ReactNode } from 'react';
import { Controller, useFieldArray, useFormContext } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { FormTextField } from '@/components/ui/FormTextField';
import { Column, Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import { UNIT_OPTIONS } from '@/constants/jobLabels';
import { useJobSuggestions } from '@/hooks/jobs/useJobSuggestions';
import { MAX_LOAD_LINES } from '@/server/src/domain/limits';
import { buildEmptyLoadLine, type JobForm } from '@/services/jobs/jobForm';
import { FormSection } from './FormSection';
import { SuggestionField } from './SuggestionField';

function LoadLineFields({ index, products }: { index: number; products: string[] }): ReactNode {
  const { control, setFocus } = useFormContext<JobForm>();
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
      <Row align="flex-start">
        <Column grow>
          <FormTextField
            control={control}
            name={`loadLines.${index}.plannedQty`}
            label={`Quantity${labelSuffix}`}
            keyboardType="decimal-pad"
            returnKeyType="done"
          />
        </Column>
        <Column grow>
          <Controller
            control={control}
            name={`loadLines.${index}.unit`}
            render={({ field }) => (
              <SelectField
                label={`Unit${labelSuffix}`}
                options={UNIT_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Column>
      </Row>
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
