import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  initialValue: Date;
  timeZone: string;
  isDark: boolean;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
  /** Wraps a picker that has no dialog of its own. */
  renderSheet: (picker: ReactNode, confirm: () => void) => ReactNode;
}

/** Mounted while open. Android shows its own dialog; iOS shows wheels inside the app's sheet. */
export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, timeZone, onConfirm } = props;
  const [value, setValue] = useState(props.initialValue);
  const pickerProps = { mode, value, timeZoneName: timeZone };

  if (Platform.OS === 'android') {
    return (
      <NativeDateTimePicker
        {...pickerProps}
        is24Hour={false}
        onValueChange={(_event, date) => onConfirm(date)}
        onDismiss={props.onCancel}
      />
    );
  }
  return props.renderSheet(
    <NativeDateTimePicker
      {...pickerProps}
      display="spinner"
      locale="en-AU"
      themeVariant={props.isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => setValue(date)}
    />,
    () => onConfirm(value),
  );
}
