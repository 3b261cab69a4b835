import { useState, type RefCallback } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, type TextInput, type TextInputProps } from 'react-native';
import { isMassFullyTyped, parseMassKg } from '@/services/mass/massForm';
import { formatNumber } from '@/utils/textFormat';
import type { MassFormProps } from './useMassForm';

interface MassFieldOptions {
  name: 'grossKg' | `axleKg.${number}`;
  limitKg: number;
  nextAxleIndex: number;
}

interface MassField {
  inputProps: TextInputProps & { ref: RefCallback<TextInput> };
  error: string | undefined;
  isFocused: boolean;
}

/** Binds one mass input. Focus moves on by itself after the last digit, or with the Next key. */
export function useMassField(
  { form, typedWeights }: MassFormProps,
  { name, limitKg, nextAxleIndex }: MassFieldOptions,
): MassField {
  const { field, fieldState } = useController({ control: form.control, name });
  const [inputState, setInputState] = useState<'blurred' | 'focused' | 'editing'>('blurred');
  const hasNextField = nextAxleIndex < typedWeights.axleKg.length;
  const massKg = parseMassKg(field.value);

  function focusNextField(): void {
    if (hasNextField) form.setFocus(`axleKg.${nextAxleIndex}`);
    else Keyboard.dismiss();
  }

  function changeText(text: string): void {
    const isAppended = text.length > field.value.length && text.startsWith(field.value);
    setInputState('editing');
    field.onChange(text);
    if (isAppended && isMassFullyTyped(text, limitKg)) focusNextField();
  }

  return {
    error: fieldState.error?.message,
    isFocused: inputState !== 'blurred',
    inputProps: {
      ref: field.ref,
      // Separators are added after typing, so that they never move the cursor.
      value: inputState === 'editing' || massKg === null ? field.value : formatNumber(massKg),
      keyboardType: 'number-pad',
      // An iOS number pad has no return key, so React Native shows this one in a bar above it.
      returnKeyType: hasNextField ? 'next' : 'done',
      submitBehavior: 'submit',
      // Selection follows focus with a delay, and could take an empty field's first digit.
      selectTextOnFocus: inputState !== 'editing' && field.value !== '',
      onChangeText: changeText,
      onSubmitEditing: focusNextField,
      onFocus: () => setInputState('focused'),
      onBlur: () => setInputState('blurred'),
    },
  };
}
