import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from '@/hooks/useTheme';

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  children?: ReactNode;
};

/** The base of every control: a button role and a visible pressed state. */
export function Touchable({ children, ...props }: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...props}
    >
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
