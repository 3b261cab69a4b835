import { useState, type ReactNode } from 'react';
import { useToday } from '@/hooks/useClock';
import { formatDateRange, listDateRangePresets, type DateRange } from '@/utils/dateRange';
import { Button } from './Button';
import { ChipGroup } from './ChipGroup';
import { DateTimeField } from './DateTimeField';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface DateRangeFieldProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeField({ value, onChange }: DateRangeFieldProps): ReactNode {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = formatDateRange(value, today);
  const presets = listDateRangePresets(today);

  function choosePreset({ from, to }: DateRange): void {
    setIsOpen(false);
    onChange({ from, to });
  }

  return (
    <>
      <PickerField
        label="Dates"
        icon="calendar-outline"
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Dates" onClose={() => setIsOpen(false)}>
          <ChipGroup
            label="Period"
            options={presets.map((preset) => ({ label: preset.label, value: preset }))}
            value={presets.find(({ label }) => label === valueText) ?? null}
            onChange={choosePreset}
          />
          <DateTimeField
            mode="date"
            label="From"
            value={value.from}
            onChange={(from) => onChange({ from, to: from > value.to ? from : value.to })}
          />
          <DateTimeField
            mode="date"
            label="To"
            value={value.to}
            onChange={(to) => onChange({ from: to < value.from ? to : value.from, to })}
          />
          <Button label="Show these dates" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
