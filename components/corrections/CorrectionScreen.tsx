import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DetailRow } from '@/components/ui/DetailRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/session/useSession';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import { useDraftAutosave } from '@/hooks/useDraft';
import { useSaveAction } from '@/hooks/useSaveAction';
import type { CorrectableValue } from '@/server/src/domain/corrections';
import type { Job } from '@/services/api/generated/api.schemas';
import {
  createCorrectionFormSchema,
  getTargetId,
  type CorrectionForm,
} from '@/services/reports/correctionForm';
import { formatCorrectableValue } from '@/utils/correctionFormat';
import { generateId } from '@/utils/ids';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { CorrectedValueField } from './CorrectedValueField';
import { TargetField } from './TargetField';

const PRESET_REASONS = ['Typing mistake', 'Reweighed'].map((reason) => ({
  value: reason,
  label: reason,
}));

interface CorrectionScreenProps {
  header: ReactNode;
  job: Job;
  targets: CorrectableValue[];
  defaultTarget: CorrectableValue;
}

export function CorrectionScreen({
  header,
  job,
  targets,
  defaultTarget,
}: CorrectionScreenProps): ReactNode {
  const { outbox, drafts, services } = useSession();
  const shiftId = useActiveShift()?.id ?? null;
  const getTarget = (targetId: string): CorrectableValue =>
    targets.find((target) => getTargetId(target) === targetId) ?? defaultTarget;

  const draftKey = `correction.${job.id}`;
  const emptyForm = { targetId: getTargetId(defaultTarget), text: '', reason: '' };
  const form = useForm({
    defaultValues: drafts.read<CorrectionForm>(draftKey) ?? emptyForm,
    resolver: zodResolver(createCorrectionFormSchema(getTarget)),
  });
  useDraftAutosave(draftKey, form);
  const [targetId, reason] = useWatch({ control: form.control, name: ['targetId', 'reason'] });
  const target = getTarget(targetId);

  function chooseTarget(nextTargetId: string): void {
    form.setValue('targetId', nextTargetId);
    if (getTarget(nextTargetId).line?.unit !== target.line?.unit) form.setValue('text', '');
    form.clearErrors('text');
  }

  const saveCorrection = useSaveAction(
    form.handleSubmit(async (correction) => {
      const input = { ...correction, shiftId, createdAt: services.clock.now().toISOString() };
      await outbox.enqueue('correction', { id: generateId(), jobId: job.id, input });
      void drafts.remove(draftKey);
      showToast('success', 'Correction saved');
      goBack();
    }),
  );

  return (
    <Screen
      header={header}
      footer={<Button icon="checkmark" label="Save correction" onPress={saveCorrection} />}
    >
      <Card>
        <Text variant="item">What needs correcting?</Text>
        <TargetField targets={targets} value={getTargetId(target)} onChange={chooseTarget} />
        <DetailRow label="Recorded as" value={formatCorrectableValue(target)} />
      </Card>
      <Card>
        <Text variant="item">What should it be?</Text>
        <CorrectedValueField control={form.control} job={job} target={target} />
      </Card>
      <Card>
        <Text variant="item">Why?</Text>
        <ChipGroup
          label="Usual reasons"
          options={PRESET_REASONS}
          value={reason}
          onChange={(preset) => form.setValue('reason', preset, { shouldValidate: true })}
        />
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          hint="The delivery PDF shows this reason and the original value."
        />
      </Card>
    </Screen>
  );
}
