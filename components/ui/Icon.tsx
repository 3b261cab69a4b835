import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { IconName } from '@/constants/icons';
import { iconSizes, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Decorative: the text beside it, or its control's label, carries the meaning. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />;
}
