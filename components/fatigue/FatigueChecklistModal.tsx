import type { ReactNode } from 'react';
import { ShiftChecklistModal } from '@/components/checklists/ShiftChecklistModal';
import { useCurrentUser } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import type { ChecklistTemplate, Shift } from '@/services/api/generated/api.schemas';

interface FatigueChecklistModalProps {
  template: ChecklistTemplate;
  shift: Shift;
  onClose: () => void;
}

export function FatigueChecklistModal(props: FatigueChecklistModalProps): ReactNode {
  const { outbox } = useSession();
  const { name } = useCurrentUser();
  const { id: shiftId, vehicleId } = props.shift;
  return (
    <ShiftChecklistModal
      {...props}
      jobId={null}
      subtitle={name}
      onPassed={(submission) =>
        outbox.enqueue('checklistResult', { ...submission, vehicleId, shiftId, jobId: null })
      }
    />
  );
}
