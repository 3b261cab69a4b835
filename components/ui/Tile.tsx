import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius, sizes, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface TileProps {
  icon?: IconName;
  /** A number or initials, in place of an icon. */
  text?: string;
  tone?: Tone;
  round?: boolean;
}

export function Tile({ icon, text, tone = 'primary', round }: TileProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, round && styles.round, { backgroundColor: colors[`${tone}Fill`] }]}>
      {icon ? (
        <Icon name={icon} color={`${tone}Text`} />
      ) : (
        <Text variant="item" color={`${tone}Text`} allowFontScaling={false}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.pill },
});
