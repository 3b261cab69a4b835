import type { ReactNode } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { PhotoField } from '@/components/media/PhotoField';
import { FormTextField } from '@/components/ui/FormTextField';
import type { IconName } from '@/constants/icons';
import { PROOF_LABELS } from '@/constants/jobLabels';
import { findInvalidProofFields, type ProofKind } from '@/server/src/domain/proofs';
import type { CaptureForm } from '@/services/jobs/captureForm';
import { buildNextFieldProps } from '@/utils/formFocus';
import { RequirementCard } from './RequirementCard';
import { SignerFields } from './SignerFields';

const PROOF_ICONS: Record<ProofKind, IconName> = {
  docket: 'receipt-outline',
  pop: 'camera-outline',
  pod: 'create-outline',
};

interface ProofCardProps {
  form: UseFormReturn<CaptureForm>;
  index: number;
  jobId: string;
}

export function ProofCard({ form, index, jobId }: ProofCardProps): ReactNode {
  const { control } = form;
  const proof = useWatch({ control, name: `proofs.${index}` });
  const { kind } = proof;

  return (
    <RequirementCard
      icon={PROOF_ICONS[kind]}
      title={PROOF_LABELS[kind]}
      isDone={findInvalidProofFields(proof).length === 0}
    >
      {kind === 'docket' && (
        <FormTextField
          control={control}
          name={`proofs.${index}.docketNo`}
          label="Docket number"
          autoCapitalize="characters"
          autoCorrect={false}
          {...buildNextFieldProps(form, `proofs.${index}.photoUrls`)}
        />
      )}
      <Controller
        control={control}
        name={`proofs.${index}.photoUrls`}
        render={({ field, fieldState }) => (
          <PhotoField
            ref={field.ref}
            targetKey={`proof.${jobId}.${kind}`}
            prompt={`Take a photo of the ${kind === 'docket' ? 'docket' : 'load'}`}
            urls={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {kind !== 'docket' && <SignerFields form={form} index={index} kind={kind} />}
    </RequirementCard>
  );
}
