import { useEffect, useId, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';
import type { IconName } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { registerToastHost, toastStore, type ToastTone } from '@/utils/toast';
import { Banner } from './Banner';

function createToastRenderer(tone: ToastTone, icon: IconName): ToastConfig[string] {
  return function renderToast({ text1, text2, hide }) {
    return (
      <Pressable accessible={false} tabIndex={-1} onPress={() => hide()} style={styles.toast}>
        <Banner tone={tone} icon={icon} title={text1 ?? ''} message={text2} />
      </Pressable>
    );
  };
}

const TOAST_CONFIG: Record<ToastTone, ToastConfig[string]> = {
  success: createToastRenderer('success', 'checkmark-circle'),
  info: createToastRenderer('info', 'information-circle'),
  warning: createToastRenderer('warning', 'warning'),
  danger: createToastRenderer('danger', 'alert-circle'),
};

function ActiveToast(): ReactNode {
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    Toast.show({
      type: toast.tone,
      text1: toast.title,
      text2: toast.message,
      visibilityTime: Math.max(0, toast.expiresAtMs - Date.now()),
      onHide: () => toastStore.setState({ toast: null }),
    });
  }, [toast]);

  // Below the header, so that Back stays reachable.
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + sizes.mainAction + spacing.md} />;
}

/**
 * Shows the toast while its window is the top-most. Only one <Toast> is mounted at a time: the
 * library uses whichever rendered last, and loses a toast whose modal closes.
 */
export function ToastHost(): ReactNode {
  const hostId = useId();
  const isTopMost = useStore(toastStore, ({ hostIds }) => hostIds.at(-1) === hostId);
  useEffect(() => registerToastHost(hostId), [hostId]);
  return isTopMost && <ActiveToast />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
});
