import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './ToastHost';

/** A native modal is its own window, so it needs its own gestures, insets, dialogs and toasts. */
export function ModalWindow({ children, ...props }: ModalProps): ReactNode {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent {...props}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Portal.Host>{children}</Portal.Host>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
