import type { FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

/** Makes a field's return key move the focus to the field `name`. */
export function buildNextFieldProps<Values extends FieldValues>(
  { setFocus }: { setFocus: UseFormSetFocus<Values> },
  name: FieldPath<Values>,
): Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(name) };
}
