import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/session/useSession';
import { useDraftAutosave } from '@/hooks/useDraft';
import { useSaveAction } from '@/hooks/useSaveAction';
import { generateId } from '@/utils/ids';
import { showToast } from '@/utils/toast';

const withdrawalSchema = z.object({
  reason: z.string().trim().min(1, 'Say why the job is being withdrawn'),
});

export function WithdrawJobForm({
  jobId,
  onDone,
}: {
  jobId: string;
  onDone: () => void;
}): ReactNode {
  const { outbox, drafts, services } = useSession();
  const draftKey = `jobWithdrawal.${jobId}`;
  const form = useForm({
    defaultValues: drafts.read<{ reason: string }>(draftKey) ?? { reason: '' },
    resolver: zodResolver(withdrawalSchema),
  });
  useDraftAutosave(draftKey, form);

  const withdrawJob = useSaveAction(
    form.handleSubmit(async ({ reason }) => {
      const withdrawnAt = services.clock.now().toISOString();
      await outbox.enqueue('jobWithdrawal', { id: generateId(), jobId, reason, withdrawnAt });
      void drafts.remove(draftKey);
      showToast('success', 'Job withdrawn');
      onDone();
    }),
  );

  return (
    <>
      <Text variant="bodyLarge" color="muted">
        The job comes off the run for good. Everything the driver has recorded is kept.
      </Text>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Shown on the job."
        multiline
      />
      <Button variant="danger" label="Withdraw job" onPress={withdrawJob} />
    </>
  );
}
