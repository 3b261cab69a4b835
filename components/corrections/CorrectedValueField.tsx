import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { NumberField } from '@/components/ui/NumberField';
import { TextField } from '@/components/ui/TextField';
import { summariseLoadLines } from '@/server/src/domain/captures';
import type { CorrectableValue } from '@/server/src/domain/corrections';
import { formatVariance, UNIT_SYMBOLS, type Variance } from '@/server/src/domain/quantities';
import type { Job } from '@/services/api/generated/api.schemas';
import { parseCorrection, type CorrectionForm } from '@/services/reports/correctionForm';

interface CorrectedValueFieldProps<Output> {
  control: Control<CorrectionForm, unknown, Output>;
  job: Job;
  target: CorrectableValue;
}

function previewVariance(job: Job, target: CorrectableValue, text: string): Variance | null {
  const { correction } = parseCorrection(target, text);
  if (!correction) return null;
  const lines = summariseLoadLines({ ...job, corrections: [...job.corrections, correction] });
  return lines.find((line) => line.id === correction.loadLineId)?.variance ?? null;
}

export function CorrectedValueField<Output>({
  control,
  job,
  target,
}: CorrectedValueFieldProps<Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'text' });
  const inputProps = { ref, value, error: error?.message, onChangeText: onChange };
  if (!target.line) {
    return (
      <TextField
        {...inputProps}
        label="Correct docket number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    );
  }

  const variance = previewVariance(job, target, value);
  return (
    <>
      <NumberField {...inputProps} label="Correct quantity" unit={UNIT_SYMBOLS[target.line.unit]} />
      {variance?.needsReason && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title={`The delivery will be ${formatVariance(variance)}`}
        />
      )}
    </>
  );
}
