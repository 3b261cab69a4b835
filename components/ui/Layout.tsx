import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type Spacing } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...props
}: LayoutProps): ReactNode {
  const layout = {
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }): ReactNode {
  const layout: FlexStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align="center" {...props} style={[layout, style]} />;
}
