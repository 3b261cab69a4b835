import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { MAX_FATIGUE_LIMITS } from '@/server/src/domain/companySettings';
import { DEFAULT_FATIGUE_LIMITS } from '@/server/src/domain/fatigue';
import { convertLimitToForm } from '@/services/admin/companyForm';
import type { CompanyControl } from './DurationField';
import { FatigueLimitCard } from './FatigueLimitCard';

const BLANK_LIMIT = convertLimitToForm({
  periodMinutes: 0,
  maxWorkMinutes: 0,
  restMinutes: 0,
  action: 'warn',
});

interface FatigueLimitsFieldProps {
  control: CompanyControl;
  expandedIndex: number | null;
  onExpand: (index: number | null) => void;
}

export function FatigueLimitsField({
  control,
  expandedIndex,
  onExpand,
}: FatigueLimitsFieldProps): ReactNode {
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'fatigueLimits' });

  function addLimit(): void {
    onExpand(fields.length);
    append(BLANK_LIMIT, { shouldFocus: false });
  }

  function removeLimit(index: number): void {
    onExpand(null);
    remove(index);
  }

  function resetLimits(): void {
    onExpand(null);
    replace(DEFAULT_FATIGUE_LIMITS.map(convertLimitToForm));
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <FatigueLimitCard
          key={id}
          control={control}
          index={index}
          isExpanded={index === expandedIndex}
          onToggle={() => onExpand(index === expandedIndex ? null : index)}
          onRemove={fields.length > 1 ? () => removeLimit(index) : undefined}
        />
      ))}
      {fields.length < MAX_FATIGUE_LIMITS && (
        <Button size="compact" variant="outline" icon="add" label="Add limit" onPress={addLimit} />
      )}
      <Button
        size="compact"
        variant="text"
        icon="refresh"
        label="Reset to standard hours"
        onPress={resetLimits}
      />
    </>
  );
}
