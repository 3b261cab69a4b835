import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/hooks/useRuntime';
import { useIsDark } from '@/hooks/useTheme';
import { addDays, formatDay, getLocalDate, parseInZone } from '@/utils/dateFormat';
import { showToast } from '@/utils/toast';

interface DaySwitchProps {
  date: string;
  onChange: (date: string) => void;
}

/** Chooses today or a later day. The phone holds too few finished jobs to show an earlier one. */
export function DaySwitch({ date, onChange }: DaySwitchProps): ReactNode {
  const { DateTimePicker } = useServices();
  const timeZone = useTimeZone();
  const today = useToday();
  const isDark = useIsDark();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = [today, date === today ? addDays(today, 1) : date].map((value) => ({
    value,
    label: formatDay(value, today),
  }));

  function confirmDate(value: Date): void {
    const pickedDate = getLocalDate(value.toISOString(), timeZone);
    setIsPickerOpen(false);
    if (pickedDate >= today) onChange(pickedDate);
    else showToast('info', 'That day has passed', 'Find earlier jobs in the Jobs tab.');
  }

  return (
    <Row grow gap="sm">
      <ChipGroup scrollable label="Day" options={options} value={date} onChange={onChange} />
      <IconButton
        tinted
        icon="calendar-outline"
        label="Choose a day"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          initialValue={parseInZone(date, timeZone).toJSDate()}
          timeZone={timeZone}
          isDark={isDark}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
          renderSheet={(picker, confirm) => (
            <Sheet title="Day to plan" onClose={() => setIsPickerOpen(false)}>
              {picker}
              <Button label="Done" onPress={confirm} />
            </Sheet>
          )}
        />
      )}
    </Row>
  );
}
