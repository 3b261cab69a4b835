import { TextInput } from 'react-native';
import { parseInZone } from '@/utils/dateFormat';

/** Confirms the yyyy-MM-dd or HH:mm text that a test enters. */
export function FakeDateTimePicker({ mode, timeZone, onConfirm }) {
  return (
    <TextInput
      aria-label={`Choose a ${mode}`}
      onChangeText={(text) => onConfirm(parseInZone(text, timeZone).toJSDate())}
    />
  );
}
