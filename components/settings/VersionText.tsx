import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';

export function VersionText(): ReactNode {
  return (
    <Text variant="caption" color="muted" align="center">
      Version {Constants.expoConfig?.version}
    </Text>
  );
}
