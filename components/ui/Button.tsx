import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import {
  borderWidths,
  radius,
  sizes,
  spacing,
  type ColorName,
  type TextVariant,
} from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  accent: 'accentText',
  danger: 'onPrimary',
  outline: 'primaryText',
  text: 'primaryText',
  dangerText: 'dangerText',
} satisfies Record<string, ColorName>;

const LABEL_VARIANTS = { compact: 'label', main: 'section', answer: 'title' } satisfies Record<
  string,
  TextVariant
>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof LABEL_VARIANTS;
  /** The button's share of a row. */
  flex?: number;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'main',
  flex,
  isBusy = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], styles[size], { flex }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant={LABEL_VARIANTS[size]} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.control,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.primary },
    accent: { backgroundColor: colors.accentFill },
    danger: { backgroundColor: colors.danger },
    outline: { borderWidth: borderWidths.regular, borderColor: colors.controlBorder },
    text: { paddingHorizontal: spacing.xs },
    dangerText: { paddingHorizontal: spacing.xs },
    compact: { minHeight: sizes.touchTarget },
    main: { minHeight: sizes.mainAction },
    answer: { minHeight: sizes.answerButton },
  }),
);
