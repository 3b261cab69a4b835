import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { useColors } from '@/hooks/useTheme';
import { ItemRow, type ItemRowProps } from './ItemRow';

interface SwitchRowProps extends Omit<ItemRowProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ItemRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          color={colors.success}
          value={value}
          onValueChange={onChange}
        />
      }
    />
  );
}
