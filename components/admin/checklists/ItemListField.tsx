import type { ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { ChecklistType } from '@/server/src/domain/checklists';
import { MAX_CHECKLIST_ITEMS } from '@/server/src/domain/limits';
import { STARTER_TEMPLATES } from '@/server/src/domain/starterTemplates';
import { createItemForm } from '@/services/admin/templateForm';
import { formatCount } from '@/utils/textFormat';
import { ItemCard } from './ItemCard';
import type { TemplateControl } from './ItemFields';

interface ItemListFieldProps {
  control: TemplateControl;
  type: ChecklistType;
  expandedIndex: number | null;
  onExpand: (index: number | null) => void;
}

export function ItemListField({
  control,
  type,
  expandedIndex,
  onExpand,
}: ItemListFieldProps): ReactNode {
  const { fields, append, move, remove, replace } = useFieldArray({ control, name: 'items' });
  const error = useFormState({ control, name: 'items' }).errors.items;
  const starterItems = STARTER_TEMPLATES[type].items;

  function addItem(): void {
    onExpand(fields.length);
    append(createItemForm(), { focusName: `items.${fields.length}.prompt` });
  }

  function moveItem(index: number, targetIndex: number): void {
    onExpand(null);
    move(index, targetIndex);
  }

  function removeItem(index: number): void {
    onExpand(null);
    remove(index);
  }

  return (
    <>
      <SectionHeading>
        {fields.length === 0
          ? 'Items'
          : `${formatCount(fields.length, 'item')} · asked in this order`}
      </SectionHeading>
      {fields.map(({ id }, index) => (
        <ItemCard
          key={id}
          control={control}
          index={index}
          isLast={index === fields.length - 1}
          isExpanded={index === expandedIndex}
          onToggle={() => onExpand(index === expandedIndex ? null : index)}
          onMove={(targetIndex) => moveItem(index, targetIndex)}
          onRemove={() => removeItem(index)}
        />
      ))}
      <FieldError message={(error?.root ?? error)?.message} />
      {fields.length === 0 && (
        <Button
          size="compact"
          variant="outline"
          icon="copy-outline"
          label={`Use the ${starterItems.length} starter items`}
          onPress={() => replace(starterItems.map(createItemForm))}
        />
      )}
      {fields.length < MAX_CHECKLIST_ITEMS ? (
        <Button size="compact" variant="outline" icon="add" label="Add item" onPress={addItem} />
      ) : (
        <Text color="muted">{`A checklist can have up to ${MAX_CHECKLIST_ITEMS} items.`}</Text>
      )}
    </>
  );
}
