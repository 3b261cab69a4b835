import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { VersionText } from '@/components/settings/VersionText';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { BrandPanel } from './BrandPanel';

/** The frame of the sign-in and invite screens. */
export function AuthScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bounces={false}
      // Keeps the button under the last field above the keyboard.
      bottomOffset={sizes.mainAction + spacing.huge}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <BrandPanel />
      <Column style={styles.content}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {children}
      </Column>
      <VersionText />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.xxl },
});
