import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  /** The plural of what is counted, such as "loads". */
  noun: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ noun, value, min, max, onChange }: StepperProps): ReactNode {
  return (
    <Row gap="xs">
      <IconButton
        tinted
        icon="remove"
        label={`Fewer ${noun}`}
        onPress={() => onChange(Math.max(min, value - 1))}
      />
      <Text aria-live="polite" variant="title" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        tinted
        icon="add"
        label={`More ${noun}`}
        onPress={() => onChange(Math.min(max, value + 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: spacing.xxxl } });
