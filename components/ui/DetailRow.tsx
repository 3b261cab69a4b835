import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';

export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row align="flex-start">
      <Text grow color="muted">
        {label}
      </Text>
      <Text variant="label" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '65%' } });
