import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { PhotoField } from '@/components/media/PhotoField';
import { NumberField } from '@/components/ui/NumberField';
import { TextField } from '@/components/ui/TextField';
import type { ChecklistItem } from '@/server/src/domain/checklists';

interface AnswerFieldProps {
  item: ChecklistItem;
  control: Control<{ value: string }>;
}

export function AnswerField({ item, control }: AnswerFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'value' });
  const error = fieldState.error?.message;

  switch (item.kind) {
    case 'bool':
      return null;
    case 'number':
      return (
        <NumberField
          ref={ref}
          autoFocus
          label="Reading"
          unit={item.unit}
          value={value}
          onChangeText={onChange}
          error={error}
        />
      );
    case 'text':
      return (
        <TextField
          ref={ref}
          multiline
          label="Your answer"
          value={value}
          onChangeText={onChange}
          error={error}
        />
      );
    case 'photo':
      return (
        <PhotoField
          ref={ref}
          targetKey={`checklist.${item.id}`}
          prompt="Take a photo"
          maxCount={1}
          urls={value ? [value] : []}
          onChange={([url = '']) => onChange(url)}
          error={error}
        />
      );
  }
}
