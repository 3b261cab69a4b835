import { spacing, textStyles } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/device/DateTimePicker';
import { parseInZone } from '@/utils/dateFormat';
import { useState, type ReactNode } from 'react';

export function BrowserDateTimePicker({
  mode,
  initialValue,
  timeZone,
  onConfirm,
  onCancel,
  renderSheet,
}: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(
    parseInZone(initialValue.toISOString(), timeZone).toFormat(
      mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm',
    ),
  );
  return renderSheet(
    <input
      type={mode}
      aria-label={`Choose a ${mode}`}
      value={text}
      onChange={(event) => setText(event.target.value)}
      style={{ padding: spacing.md, fontSize: textStyles.title.fontSize }}
    />,
    () => (text ? onConfirm(parseInZone(text, timeZone).toJSDate()) : onCancel()),
  );
}
