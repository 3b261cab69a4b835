import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/Layout';
import { FocusTarget } from '@/components/ui/ScrollArea';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { formatMeasurement, type Variance } from '@/server/src/domain/quantities';
import type { CaptureForm } from '@/services/jobs/captureForm';

const OTHER_REASON = 'Other';
const SHORT_REASONS = ['Stuck in body', 'Spillage'];
const OVER_REASONS = ['Wet load', 'Scales differ'];

interface VarianceReasonFieldProps {
  control: Control<CaptureForm>;
  index: number;
  variance: Variance;
}

export function VarianceReasonField({
  control,
  index,
  variance: { difference },
}: VarianceReasonFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `lines.${index}.varianceReason` });
  const isShort = difference.quantity < 0;
  const presetReasons = isShort ? SHORT_REASONS : OVER_REASONS;
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const isOther = hasChosenOther || (value !== '' && !presetReasons.includes(value));
  const amount = formatMeasurement({ ...difference, quantity: Math.abs(difference.quantity) });

  function chooseReason(reason: string): void {
    setHasChosenOther(reason === OTHER_REASON);
    onChange(reason === OTHER_REASON ? '' : reason);
  }

  return (
    <FocusTarget ref={ref}>
      <Column>
        <Text>
          {amount} {isShort ? 'less' : 'more'} than you loaded. What happened?
        </Text>
        <ChipGroup
          label="Reason"
          options={[...presetReasons, OTHER_REASON].map((reason) => ({
            value: reason,
            label: reason,
          }))}
          value={isOther ? OTHER_REASON : value}
          onChange={chooseReason}
        />
        {isOther && (
          <TextField
            autoFocus={hasChosenOther}
            label="What happened"
            value={value}
            onChangeText={onChange}
            onFocus={() => setHasChosenOther(true)}
          />
        )}
      </Column>
      <FieldError message={fieldState.error?.message} />
    </FocusTarget>
  );
}
