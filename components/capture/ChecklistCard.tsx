import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { ShiftChecklistModal } from '@/components/checklists/ShiftChecklistModal';
import type { DriverJobProps } from '@/components/jobs/DriverJobGate';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { FocusTarget } from '@/components/ui/ScrollArea';
import { useRecord } from '@/hooks/sync/useRecords';
import type { CaptureForm } from '@/services/jobs/captureForm';
import { formatJobNumber } from '@/utils/jobFormat';
import { formatCount } from '@/utils/textFormat';
import { RequirementCard } from './RequirementCard';

interface ChecklistCardProps extends DriverJobProps {
  control: Control<CaptureForm>;
  index: number;
}

export function ChecklistCard({ control, index, job, shift }: ChecklistCardProps): ReactNode {
  const templateId = useWatch({ control, name: `checklists.${index}.templateId` });
  const template = useRecord('checklistTemplates', templateId);
  const {
    field: { ref, value: submission, onChange },
    fieldState,
  } = useController({ control, name: `checklists.${index}.submission` });
  const [isRunning, setIsRunning] = useState(false);
  if (!template) return null;

  return (
    <RequirementCard icon="clipboard-outline" title={template.name} isDone={submission !== null}>
      {!submission && (
        <FocusTarget ref={ref}>
          <Button
            variant="outline"
            label={`Check ${formatCount(template.items.length, 'item')}`}
            onPress={() => setIsRunning(true)}
          />
          <FieldError message={fieldState.error?.message} />
        </FocusTarget>
      )}
      {isRunning && (
        <ShiftChecklistModal
          template={template}
          shift={shift}
          jobId={job.id}
          subtitle={formatJobNumber(job)}
          onPassed={onChange}
          onClose={() => setIsRunning(false)}
        />
      )}
    </RequirementCard>
  );
}
