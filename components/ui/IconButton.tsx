import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius, sizes } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tinted?: boolean;
}

export function IconButton({ icon, label, onPress, tinted }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, tinted && styles.tinted]}
    >
      <Icon name={icon} size="lg" color={tinted ? 'primaryText' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radius.control,
      alignItems: 'center',
      justifyContent: 'center',
    },
    tinted: { backgroundColor: colors.primaryFill },
  }),
);
