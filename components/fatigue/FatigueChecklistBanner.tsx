import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useActiveTemplate } from '@/hooks/checklists/useActiveTemplate';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import { useRecordList } from '@/hooks/sync/useRecords';
import { FatigueChecklistModal } from './FatigueChecklistModal';

/** Stays until the open shift has a passed fatigue checklist, where the company has one. */
export function FatigueChecklistBanner(): ReactNode {
  const template = useActiveTemplate('fatigue');
  const shift = useActiveShift();
  const attempts = useRecordList('checklistResults').filter(
    ({ type, shiftId }) => type === 'fatigue' && shiftId === shift?.id,
  );
  const [isRunning, setIsRunning] = useState(false);
  if (!template || !shift || attempts.some(({ result }) => result === 'passed')) return null;

  const hasFailed = attempts.length > 0;
  return (
    <>
      <Banner
        tone={hasFailed ? 'danger' : 'warning'}
        icon="clipboard-outline"
        title={`${template.name}: ${hasFailed ? 'failed' : 'not done yet'}`}
        message={hasFailed ? 'Talk to your allocator before you drive.' : 'Do it before you drive.'}
        onPress={() => setIsRunning(true)}
      />
      {isRunning && (
        <FatigueChecklistModal
          template={template}
          shift={shift}
          onClose={() => setIsRunning(false)}
        />
      )}
    </>
  );
}
