import { useState, type ReactNode } from 'react';
import {
  Controller,
  useController,
  useWatch,
  type FieldPath,
  type UseFormReturn,
} from 'react-hook-form';
import { Badge } from '@/components/ui/Badge';
import { NumberField } from '@/components/ui/NumberField';
import { SelectSheet } from '@/components/ui/SelectSheet';
import { Text } from '@/components/ui/Text';
import { UNIT_OPTIONS } from '@/constants/jobLabels';
import type { JobStop } from '@/server/src/domain/jobs';
import { formatMeasurement, UNIT_SYMBOLS } from '@/server/src/domain/quantities';
import { calculateLineVariance, type CaptureForm } from '@/services/jobs/captureForm';
import { findLineError } from '@/services/jobs/captureValidation';
import { buildNextFieldProps } from '@/utils/formFocus';
import { RequirementCard } from './RequirementCard';
import { VarianceReasonField } from './VarianceReasonField';

interface QuantityCardProps {
  form: UseFormReturn<CaptureForm>;
  index: number;
  stop: JobStop;
}

/** Returns the first field of the card that follows the line at `index`. */
function findNextCardField(
  { lines, proofs }: CaptureForm,
  index: number,
): FieldPath<CaptureForm> | null {
  if (index + 1 < lines.length) return `lines.${index + 1}.quantity`;
  if (!proofs[0]) return null;
  return proofs[0].kind === 'docket' ? 'proofs.0.docketNo' : 'proofs.0.photoUrls';
}

export function QuantityCard({ form, index, stop }: QuantityCardProps): ReactNode {
  const { control } = form;
  const line = useWatch({ control, name: `lines.${index}` });
  const { field: unitField } = useController({ control, name: `lines.${index}.unit` });
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);
  const variance = calculateLineVariance(line, stop);
  const nextFieldName = variance?.needsReason
    ? (`lines.${index}.varianceReason` as const)
    : findNextCardField(form.getValues(), index);

  return (
    <RequirementCard
      icon="cube-outline"
      title={line.product}
      isDone={!findLineError(line, stop)}
      badge={
        variance?.needsReason && (
          <Badge
            tone="warning"
            label={`${variance.percent.toFixed(1)}% ${variance.difference.quantity < 0 ? 'short' : 'over'}`}
          />
        )
      }
    >
      <Controller
        control={control}
        name={`lines.${index}.quantity`}
        render={({ field, fieldState }) => (
          <NumberField
            ref={field.ref}
            autoFocus={index === 0 && field.value === ''}
            label={`${line.product} quantity`}
            unit={UNIT_SYMBOLS[line.unit]}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onPressUnit={() => setIsChoosingUnit(true)}
            {...(nextFieldName && buildNextFieldProps(form, nextFieldName))}
          />
        )}
      />
      {variance?.needsReason ? (
        <VarianceReasonField control={control} index={index} variance={variance} />
      ) : (
        line.expected && (
          <Text color="muted">
            {stop === 'pickup' ? 'Planned' : 'Loaded'} {formatMeasurement(line.expected)}
          </Text>
        )
      )}
      {isChoosingUnit && (
        <SelectSheet
          title="Unit"
          options={UNIT_OPTIONS}
          selectedId={line.unit}
          onSelect={unitField.onChange}
          onClose={() => setIsChoosingUnit(false)}
        />
      )}
    </RequirementCard>
  );
}
