import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { IconName } from '@/constants/icons';
import { radius, sizes, spacing, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Pops the icon in, for the result of a step. */
  animated?: boolean;
}

/** A centred icon and message: an empty list, an error or a result. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  animated,
}: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <Column align="center" justify="center" style={styles.container}>
      <Animated.View
        entering={animated ? ZoomIn : undefined}
        style={[styles.emblem, { backgroundColor: colors[`${tone}Fill`] }]}
      >
        <Icon name={icon} size="xl" color={`${tone}Text`} />
      </Animated.View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="bodyLarge" color="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button size="compact" variant="outline" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xxl },
  emblem: {
    width: sizes.emblem,
    height: sizes.emblem,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
