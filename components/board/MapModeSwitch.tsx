import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { borderWidths, radius, sizes, spacing } from '@/constants/theme';
import type { MapMode, MapModeState } from '@/hooks/board/useMapMode';
import { createStylesHook } from '@/hooks/useTheme';

const OPTIONS: { mode: MapMode; label: string }[] = [
  { mode: 'map', label: 'Map' },
  { mode: 'list', label: 'List' },
];

/** Opaque, so that it can lie over the map. */
export function MapModeSwitch({ mapMode }: { mapMode: MapModeState }): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Show positions as" gap="none" style={styles.group}>
      {OPTIONS.map(({ mode, label }) => {
        const isSelected = mode === mapMode.mode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => mapMode.selectMode(mode)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    group: {
      overflow: 'hidden',
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    option: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: sizes.mainAction,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
    },
    selected: { backgroundColor: colors.primary },
  }),
);
