import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { borderWidths, radius, sizes, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Keeps the chips on one scrolling line instead of wrapping. */
  scrollable?: boolean;
}

/** A single choice among a few short options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  scrollable,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const chips = (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap={!scrollable}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
  if (!scrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    scroller: { flexGrow: 0 },
    chip: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderColor: colors.controlBorder,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
