import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { itemSchema } from '@/services/admin/templateForm';
import { describeExpectedAnswer } from '@/utils/adminFormat';
import { joinDetails } from '@/utils/textFormat';
import { ExpandableCard } from '../ExpandableCard';
import { ItemFields, type TemplateControl } from './ItemFields';

interface ItemCardProps {
  control: TemplateControl;
  index: number;
  isLast: boolean;
  isExpanded: boolean;
  onToggle: () => void;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function ItemCard({
  control,
  index,
  isLast,
  isExpanded,
  onToggle,
  onMove,
  onRemove,
}: ItemCardProps): ReactNode {
  const name = `items.${index}` as const;
  const item = useWatch({ control, name });
  const { errors } = useFormState({ control, name });
  const validItem = itemSchema.safeParse(item).data;

  return (
    <ExpandableCard
      title={`${index + 1}. ${item.prompt || 'New item'}`}
      detail={
        validItem && joinDetails(describeExpectedAnswer(validItem), item.critical && 'Critical')
      }
      hasError={Boolean(errors.items?.[index])}
      isExpanded={isExpanded}
      onToggle={onToggle}
      actions={
        <>
          {index > 0 && (
            <IconButton
              icon="arrow-up"
              label={`Move item ${index + 1} up`}
              onPress={() => onMove(index - 1)}
            />
          )}
          {!isLast && (
            <IconButton
              icon="arrow-down"
              label={`Move item ${index + 1} down`}
              onPress={() => onMove(index + 1)}
            />
          )}
        </>
      }
    >
      <ItemFields control={control} index={index} kind={item.kind} />
      <Button
        size="compact"
        variant="dangerText"
        icon="trash-outline"
        label="Remove item"
        onPress={onRemove}
      />
    </ExpandableCard>
  );
}
