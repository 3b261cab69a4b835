import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

const MAX_BADGE_COUNT = 99;

export interface TabDefinition {
  /** The route's file name. */
  name: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  badgeCount?: number;
}

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const { label, badgeCount = 0 } = tab;
  const color = isSelected ? 'primaryText' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} size="lg" color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="small" color="onPrimary" align="center" allowFontScaling={false}>
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </Text>
          </View>
        )}
      </View>
      {/* Five labels must fit a 360-point screen, so they keep their size, as system tab bars do. */}
      <Text variant="small" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
    indicator: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.control,
    },
    selectedIndicator: { backgroundColor: colors.primaryFill },
    badge: {
      position: 'absolute',
      top: -spacing.xs,
      right: 0,
      minWidth: spacing.xl,
      padding: spacing.xxs,
      borderRadius: radius.pill,
      backgroundColor: colors.danger,
    },
  }),
);
