import { useState, type ReactNode } from 'react';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/hooks/useRuntime';
import { useIsDark } from '@/hooks/useTheme';
import { formatDay, formatTime, parseInZone } from '@/utils/dateFormat';
import { Button } from './Button';
import { PickerField, type PickerFieldProps } from './PickerField';
import { Sheet } from './Sheet';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

interface DateTimeFieldProps extends PickerFieldProps {
  mode: 'date' | 'time';
  /** yyyy-MM-dd or HH:mm, in the company's time zone. */
  value: string | null;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker, clock } = useServices();
  const timeZone = useTimeZone();
  const today = useToday();
  const isDark = useIsDark();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = (text: string): string =>
    mode === 'date' ? formatDay(text, today) : formatTime(text, timeZone);

  function confirmValue(date: Date): void {
    setIsOpen(false);
    onChange(parseInZone(date.toISOString(), timeZone).toFormat(VALUE_FORMATS[mode]));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value ? formatValue(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          initialValue={value ? parseInZone(value, timeZone).toJSDate() : clock.now()}
          timeZone={timeZone}
          isDark={isDark}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
          renderSheet={(picker, confirm) => (
            <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
              {picker}
              <Button label="Done" onPress={confirm} />
            </Sheet>
          )}
        />
      )}
    </>
  );
}
