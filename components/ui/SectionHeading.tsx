import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

/** The small capitals above a group of cards, rows or fields. */
export function SectionHeading(props: Omit<TextProps, 'variant' | 'color'>): ReactNode {
  return <Text role="heading" variant="overline" color="muted" {...props} />;
}
