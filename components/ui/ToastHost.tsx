import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { ToastTone } from '@/utils/toast';
import { Banner } from './Banner';

function createToastRenderer(tone: ToastTone, icon: IconName): ToastConfig[string] {
  return function renderToast({ text1, text2 }) {
    return (
      <View style={styles.toast}>
        <Banner tone={tone} icon={icon} title={text1 ?? ''} message={text2} />
      </View>
    );
  };
}

const TOAST_CONFIG: Record<ToastTone, ToastConfig[string]> = {
  success: createToastRenderer('success', 'checkmark-circle'),
  info: createToastRenderer('info', 'information-circle'),
  warning: createToastRenderer('warning', 'warning'),
  danger: createToastRenderer('danger', 'alert-circle'),
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
});
