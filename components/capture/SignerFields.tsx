import type { ReactNode } from 'react';
import { Controller, useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { SignatureField } from '@/components/media/SignatureField';
import { Checkbox } from '@/components/ui/Checkbox';
import { FormTextField } from '@/components/ui/FormTextField';
import { SIGNER_LABELS } from '@/constants/jobLabels';
import { formatMeasurement } from '@/server/src/domain/quantities';
import {
  parseLineMeasurement,
  type CaptureForm,
  type LineValues,
} from '@/services/jobs/captureForm';
import { buildNextFieldProps } from '@/utils/formFocus';
import { joinWithAnd } from '@/utils/textFormat';

interface SignerFieldsProps {
  form: UseFormReturn<CaptureForm>;
  index: number;
  kind: 'pop' | 'pod';
}

function describeLine(line: LineValues): string {
  const measurement = parseLineMeasurement(line);
  return measurement ? `${formatMeasurement(measurement)} ${line.product}` : line.product;
}

export function SignerFields({ form, index, kind }: SignerFieldsProps): ReactNode {
  const { control } = form;
  const lines = useWatch({ control, name: 'lines' });
  const {
    field: { value: noSignerAvailable, onChange: setNoSignerAvailable },
  } = useController({ control, name: `proofs.${index}.noSignerAvailable` });
  const statement = `${kind === 'pop' ? 'Loaded' : 'Received'}: ${joinWithAnd(lines.map(describeLine)) || 'this load'}`;

  return (
    <>
      {!noSignerAvailable && (
        <>
          <FormTextField
            control={control}
            name={`proofs.${index}.signerName`}
            label={SIGNER_LABELS[kind]}
            autoCapitalize="words"
            autoCorrect={false}
            {...buildNextFieldProps(form, `proofs.${index}.signatureUrl`)}
          />
          <Controller
            control={control}
            name={`proofs.${index}.signatureUrl`}
            render={({ field, fieldState }) => (
              <SignatureField
                ref={field.ref}
                statement={statement}
                url={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </>
      )}
      <Checkbox
        label="No signer available"
        value={noSignerAvailable}
        onChange={setNoSignerAvailable}
      />
    </>
  );
}
