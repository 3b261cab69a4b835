import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { useSession } from '@/hooks/session/useSession';
import { getChecklistOutcome, type ChecklistSubmission } from '@/server/src/domain/checklists';
import type { ChecklistTemplate, Shift } from '@/services/api/generated/api.schemas';
import { ChecklistOutcomeScreen } from './ChecklistOutcomeScreen';
import { ChecklistRunner } from './ChecklistRunner';

interface ShiftChecklistModalProps {
  template: ChecklistTemplate;
  shift: Shift;
  jobId: string | null;
  subtitle: string;
  /** The caller stores a passed checklist. A failed one is queued here, at once. */
  onPassed: (submission: ChecklistSubmission) => Promise<void> | void;
  onClose: () => void;
}

/** Runs a checklist that must pass before the driver can go on. */
export function ShiftChecklistModal({
  template,
  shift,
  jobId,
  subtitle,
  onPassed,
  onClose,
}: ShiftChecklistModalProps): ReactNode {
  const { outbox } = useSession();
  const [failedSubmission, setFailedSubmission] = useState<ChecklistSubmission | null>(null);

  async function finishChecklist(submission: ChecklistSubmission): Promise<void> {
    if (getChecklistOutcome(submission.answers) === 'passed') {
      await onPassed(submission);
      onClose();
      return;
    }
    await outbox.enqueue('checklistResult', {
      ...submission,
      vehicleId: shift.vehicleId,
      shiftId: shift.id,
      jobId,
    });
    setFailedSubmission(submission);
  }

  return (
    <FullScreenModal label={template.name} onClose={onClose}>
      {failedSubmission ? (
        <ChecklistOutcomeScreen
          submission={failedSubmission}
          message={
            template.type === 'fatigue'
              ? 'Talk to your allocator before you drive.'
              : 'Make it safe, then run the checklist again.'
          }
          footer={
            <>
              <Button
                icon="refresh"
                label="Check again"
                onPress={() => setFailedSubmission(null)}
              />
              <Button size="compact" variant="text" label="Not now" onPress={onClose} />
            </>
          }
        />
      ) : (
        <ChecklistRunner
          template={template}
          contextKey={jobId ?? shift.id}
          subtitle={subtitle}
          onFinish={finishChecklist}
          onClose={onClose}
        />
      )}
    </FullScreenModal>
  );
}
