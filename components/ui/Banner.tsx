import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius, sizes, spacing, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
}

export function Banner({ tone, icon, title, message, onPress }: BannerProps): ReactNode {
  const colors = useColors();
  const style = [styles.banner, { backgroundColor: colors[`${tone}Fill`] }];
  const content = (
    <>
      <Icon name={icon} size="lg" color={`${tone}Text`} />
      <Column grow gap="none">
        <Text variant="label" color={`${tone}Text`}>
          {title}
        </Text>
        {Boolean(message) && <Text color={`${tone}Text`}>{message}</Text>}
      </Column>
    </>
  );
  if (!onPress)
    return (
      <View aria-live="polite" style={style}>
        {content}
      </View>
    );
  return (
    <Touchable aria-live="polite" onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-forward" color={`${tone}Text`} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radius.control,
  },
});
