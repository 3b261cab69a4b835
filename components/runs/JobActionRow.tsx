import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { radius, sizes, spacing } from '@/constants/theme';

interface JobActionRowProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function JobActionRow({
  icon,
  label,
  isDestructive,
  onPress,
}: JobActionRowProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      <Tile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
      <Text grow variant="item" color={isDestructive ? 'dangerText' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    borderRadius: radius.control,
  },
});
