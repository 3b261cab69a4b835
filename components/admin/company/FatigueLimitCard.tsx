import type { ReactNode } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { fatigueLimitFormSchema } from '@/services/admin/companyForm';
import { formatDuration } from '@/utils/dateFormat';
import { formatPeriod } from '@/utils/fatigueFormat';
import { joinDetails } from '@/utils/textFormat';
import { ExpandableCard } from '../ExpandableCard';
import { DurationField, type CompanyControl } from './DurationField';

interface FatigueLimitCardProps {
  control: CompanyControl;
  index: number;
  isExpanded: boolean;
  onToggle: () => void;
  onRemove: (() => void) | undefined;
}

export function FatigueLimitCard({
  control,
  index,
  isExpanded,
  onToggle,
  onRemove,
}: FatigueLimitCardProps): ReactNode {
  const name = `fatigueLimits.${index}` as const;
  const limit = fatigueLimitFormSchema.safeParse(useWatch({ control, name })).data;
  const { errors } = useFormState({ control, name: 'fatigueLimits' });

  return (
    <ExpandableCard
      title={
        limit
          ? `${formatDuration(limit.maxWorkMinutes)} of work in ${formatPeriod(limit.periodMinutes)}`
          : `Limit ${index + 1}`
      }
      detail={
        limit &&
        joinDetails(
          limit.action === 'block' ? 'Blocks' : 'Warns',
          `counted from a ${formatDuration(limit.restMinutes)} rest`,
        )
      }
      hasError={Boolean(errors.fatigueLimits?.[index])}
      isExpanded={isExpanded}
      onToggle={onToggle}
    >
      <DurationField control={control} name={`${name}.maxWorkMinutes`} label="Maximum work" />
      <DurationField control={control} name={`${name}.periodMinutes`} label="In a period of" />
      <DurationField
        control={control}
        name={`${name}.restMinutes`}
        label="Counted from a rest of"
      />
      <Controller
        control={control}
        name={`${name}.action`}
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            title="Block at the limit"
            detail="Stops Start job and Depart"
            value={value === 'block'}
            onChange={(shouldBlock) => onChange(shouldBlock ? 'block' : 'warn')}
          />
        )}
      />
      {onRemove && (
        <Button
          size="compact"
          variant="dangerText"
          icon="trash-outline"
          label="Remove limit"
          onPress={onRemove}
        />
      )}
    </ExpandableCard>
  );
}
