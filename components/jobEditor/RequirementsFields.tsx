import type { ReactNode } from 'react';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Column } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PROOF_LABELS } from '@/constants/jobLabels';
import { useRecordList } from '@/hooks/sync/useRecords';
import { compareNames } from '@/server/src/domain/comparators';
import { isJobChecklist } from '@/server/src/domain/jobPlans';
import { MAX_JOB_CHECKLISTS } from '@/server/src/domain/limits';
import type { JobRequirements } from '@/services/api/generated/api.schemas';
import { formatCount } from '@/utils/textFormat';
import { showToast } from '@/utils/toast';

const DOCKET_STOP_OPTIONS = [
  { value: 'pickup', label: 'At pickup' },
  { value: 'drop', label: 'At drop' },
] as const;

interface RequirementsFieldsProps {
  value: JobRequirements;
  onChange: (value: JobRequirements) => void;
}

/** A switch for each step and checklist that a job can require. */
export function RequirementsFields({ value, onChange }: RequirementsFieldsProps): ReactNode {
  const templates = useRecordList('checklistTemplates')
    .filter(isJobChecklist)
    .filter(({ id, archivedAt }) => !archivedAt || value.checklistTemplateIds.includes(id))
    .sort((first, second) => compareNames(first.name, second.name));

  function setChecklistRequired(templateId: string, isRequired: boolean): void {
    const otherIds = value.checklistTemplateIds.filter((id) => id !== templateId);
    if (isRequired && otherIds.length >= MAX_JOB_CHECKLISTS) {
      showToast('warning', `A job can have up to ${MAX_JOB_CHECKLISTS} checklists`);
      return;
    }
    onChange({ ...value, checklistTemplateIds: isRequired ? [...otherIds, templateId] : otherIds });
  }

  return (
    <Column>
      <SwitchRow
        icon="cube-outline"
        title="Quantities"
        detail="Confirmed at both ends"
        value={value.quantities}
        onChange={(quantities) => onChange({ ...value, quantities })}
      />
      <SwitchRow
        icon="receipt-outline"
        title={PROOF_LABELS.docket}
        detail="Number and photo"
        value={value.docket}
        onChange={(docket) => onChange({ ...value, docket })}
      />
      {value.docket && (
        <ChipGroup
          label="Where the docket is needed"
          options={DOCKET_STOP_OPTIONS}
          value={value.docketStop}
          onChange={(docketStop) => onChange({ ...value, docketStop })}
        />
      )}
      <SwitchRow
        icon="camera-outline"
        title={PROOF_LABELS.pop}
        detail="Photos and signature"
        value={value.pop}
        onChange={(pop) => onChange({ ...value, pop })}
      />
      <SwitchRow
        icon="scale-outline"
        title="Mass"
        detail="Checked before departing"
        value={value.mass}
        onChange={(mass) => onChange({ ...value, mass })}
      />
      <SwitchRow
        icon="create-outline"
        title={PROOF_LABELS.pod}
        detail="Photos and signature"
        value={value.pod}
        onChange={(pod) => onChange({ ...value, pod })}
      />
      {templates.map(({ id, name, items }) => (
        <SwitchRow
          key={id}
          icon="clipboard-outline"
          title={name}
          detail={`Checklist of ${formatCount(items.length, 'item')}`}
          value={value.checklistTemplateIds.includes(id)}
          onChange={(isRequired) => setChecklistRequired(id, isRequired)}
        />
      ))}
    </Column>
  );
}
