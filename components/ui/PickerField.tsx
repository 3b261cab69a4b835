import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { borderWidths, radius, sizes, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Column } from './Layout';
import { FocusTarget, type FocusTargetRef } from './ScrollArea';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps {
  ref?: FocusTargetRef;
  label: string;
  icon?: IconName;
  error?: string;
}

/** Looks like a TextField, and opens a picker. */
export function PickerField({
  ref,
  label,
  icon,
  error,
  valueText,
  onPress,
}: PickerFieldProps & { valueText: string | undefined; onPress: () => void }): ReactNode {
  const styles = useStyles();

  function openPicker(): void {
    // Otherwise the previous field regains focus, and scrolls into view, when the picker closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FocusTarget ref={ref}>
      <Touchable
        aria-label={valueText ? `${label}: ${valueText}` : label}
        onPress={openPicker}
        style={[styles.field, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <Column grow gap="none">
          <Text variant={valueText ? 'caption' : 'bodyLarge'} color="muted">
            {label}
          </Text>
          {Boolean(valueText) && <Text variant="bodyLarge">{valueText}</Text>}
        </Column>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      <FieldError message={error} />
    </FocusTarget>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      minHeight: sizes.mainAction,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderColor: colors.controlBorder,
      backgroundColor: colors.card,
    },
    invalid: { borderWidth: borderWidths.strong, borderColor: colors.danger },
  }),
);
