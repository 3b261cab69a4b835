import type { ReactNode } from 'react';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SelectField } from '@/components/ui/SelectField';
import { JOB_STOP_LABELS } from '@/constants/jobLabels';
import type { CorrectableValue } from '@/server/src/domain/corrections';
import { getTargetId } from '@/services/reports/correctionForm';
import { formatCorrectableValue, getCorrectableLabel } from '@/utils/correctionFormat';
import { joinDetails } from '@/utils/textFormat';

const LABEL = 'Value to correct';

interface TargetFieldProps {
  targets: CorrectableValue[];
  value: string;
  onChange: (targetId: string) => void;
}

/** Chips for a job with one load line; a list once the short labels would repeat. */
export function TargetField({ targets, value, onChange }: TargetFieldProps): ReactNode {
  const chips = targets.map((target) => ({
    value: getTargetId(target),
    label: getCorrectableLabel(target),
  }));
  if (new Set(chips.map((chip) => chip.label)).size === chips.length) {
    return <ChipGroup label={LABEL} options={chips} value={value} onChange={onChange} />;
  }
  const options = targets.map((target) => ({
    id: getTargetId(target),
    title: joinDetails(
      getCorrectableLabel(target),
      target.line?.product ?? JOB_STOP_LABELS[target.stop],
    ),
    detail: formatCorrectableValue(target),
  }));
  return <SelectField label={LABEL} options={options} value={value} onChange={onChange} />;
}
