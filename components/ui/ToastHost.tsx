import { useEffect, useId, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';
import type { IconName } from '@/constants/icons';
import { radius, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { registerToastHost, toastStore, type ToastTone } from '@/utils/toast';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

const TOAST_ICONS: Record<ToastTone, IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** Swaps the tone's two colours, so that a toast stands out from the banners under it. */
function ToastMessage({
  tone,
  text1,
  text2,
  hide,
}: ToastConfigParams<unknown> & { tone: ToastTone }): ReactNode {
  const backgroundColor = useColors()[`${tone}Text`];
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => hide()}
      style={[styles.toast, { backgroundColor }]}
    >
      <Icon name={TOAST_ICONS[tone]} size="lg" color={`${tone}Fill`} />
      <Column grow aria-live="polite" gap="none">
        <Text variant="label" color={`${tone}Fill`}>
          {text1}
        </Text>
        {Boolean(text2) && <Text color={`${tone}Fill`}>{text2}</Text>}
      </Column>
    </Pressable>
  );
}

const TOAST_CONFIG: Record<ToastTone, ToastConfig[string]> = {
  success: (params) => <ToastMessage {...params} tone="success" />,
  info: (params) => <ToastMessage {...params} tone="info" />,
  warning: (params) => <ToastMessage {...params} tone="warning" />,
  danger: (params) => <ToastMessage {...params} tone="danger" />,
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
  toast: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.sheet,
  },
});
