import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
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

/** Opens once. The library's component resets the selection whenever a callback prop changes. */
function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { mode, timeZone } = props;
  const [value] = useState(props.initialValue);
  const onConfirm = useEffectEvent((date: Date) => props.onConfirm(date));
  const onCancel = useEffectEvent(() => props.onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: timeZone,
      is24Hour: false,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: () => onCancel(),
    });
    return (): void => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value, timeZone]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  const [value, setValue] = useState(props.initialValue);
  return props.renderSheet(
    <NativeDateTimePicker
      mode={props.mode}
      value={value}
      timeZoneName={props.timeZone}
      display="spinner"
      locale="en-AU"
      themeVariant={props.isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => setValue(date)}
      style={{ alignSelf: 'center' }}
    />,
    () => props.onConfirm(value),
  );
}

/** Mounted while open. Android shows its own dialog; iOS shows wheels inside the app's sheet. */
export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
