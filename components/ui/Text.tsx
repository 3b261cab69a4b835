import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textStyles, type ColorName, type TextVariant } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  grow,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const propStyle = { color: colors[color], textAlign: align, flex: grow ? 1 : undefined };
  return <NativeText {...props} style={[textStyles[variant], propStyle, style]} />;
}
