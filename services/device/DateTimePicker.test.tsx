import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_VALUE = new Date('2027-01-04T09:30:00Z');
const SELECTED_VALUE = new Date('2027-01-04T10:45:00Z');

// The module chooses its component when it loads.
const platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
const { DateTimePicker } = jest.requireActual('./DateTimePicker');
platformOverride.restore();

function buildPicker(onConfirm = jest.fn()) {
  return (
    <DateTimePicker
      mode="time"
      initialValue={new Date(INITIAL_VALUE)}
      timeZone="Australia/Perth"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

test("keeps the Android dialog's selection when the screen re-renders", () => {
  render(buildPicker()).rerender(buildPicker());
  expect(DateTimePickerAndroid.open.mock.calls).toEqual([
    [expect.objectContaining({ value: INITIAL_VALUE, timeZoneName: 'Australia/Perth' })],
  ]);
});

test("passes the Android dialog's selection to the latest onConfirm", () => {
  const onConfirm = jest.fn();
  render(buildPicker()).rerender(buildPicker(onConfirm));
  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, SELECTED_VALUE);
  expect(onConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
});

test('dismisses the Android dialog on unmount', () => {
  render(buildPicker()).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
