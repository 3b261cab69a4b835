import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, heroColors, radius, spacing, type Spacing } from '@/constants/theme';
import { ColorsContext, createStylesHook } from '@/hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  variant?: 'plain' | 'flagged' | 'receipt' | 'hero';
  gap?: Spacing;
  padding?: Spacing;
  onPress?: () => void;
}

export function Card({
  children,
  variant = 'plain',
  gap = 'md',
  padding = 'lg',
  onPress,
}: CardProps): ReactNode {
  const styles = useStyles();
  const style = [styles.card, styles[variant], { gap: spacing[gap], padding: spacing[padding] }];
  const content =
    variant === 'hero' ? <ColorsContext value={heroColors}>{children}</ColorsContext> : children;
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: {
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderColor: colors.border,
    },
    plain: { backgroundColor: colors.card },
    flagged: { backgroundColor: colors.flaggedCard, borderColor: colors.warning },
    receipt: { backgroundColor: colors.receiptCard },
    hero: { backgroundColor: heroColors.card, borderColor: heroColors.card },
  }),
);
