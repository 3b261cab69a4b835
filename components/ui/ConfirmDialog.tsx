import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { radius, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Open while it is mounted. `onClose` is called for either choice. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Go back',
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  // An open keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  function confirmAndClose(): void {
    onClose();
    onConfirm();
  }

  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <Column role="alertdialog" aria-label={title} style={styles.content}>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          <Text variant="bodyLarge" color="muted">
            {message}
          </Text>
          <Button variant={confirmVariant} label={confirmLabel} onPress={confirmAndClose} />
          <Button variant="outline" label={cancelLabel} onPress={onClose} />
        </Column>
      </Dialog>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    dialog: { borderRadius: radius.sheet, backgroundColor: colors.card },
    content: { padding: spacing.xl, paddingTop: spacing.none },
  }),
);
