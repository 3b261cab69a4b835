import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { radius, sizes } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { ItemRow, type ItemRowProps } from './ItemRow';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Omit<ItemRowProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. Screen readers use the switch itself. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Row style={styles.row}>
      <Column grow>
        <ItemRow {...rowProps} />
      </Column>
      <Touchable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[StyleSheet.absoluteFill, styles.touchTarget]}
      />
      <Switch
        aria-label={rowProps.title}
        color={colors.success}
        value={value}
        onValueChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  touchTarget: { borderRadius: radius.control },
});
