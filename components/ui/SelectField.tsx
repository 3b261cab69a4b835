import { useState, type ReactNode } from 'react';
import { PickerField, type PickerFieldProps } from './PickerField';
import { SelectSheet, type SelectOption } from './SelectSheet';

interface SelectFieldProps<Id extends string> extends PickerFieldProps {
  options: SelectOption<Id>[];
  value: Id | null;
  onChange: (id: Id) => void;
}

export function SelectField<Id extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Id>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.id === value)?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={fieldProps.label}
          options={options}
          selectedId={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
