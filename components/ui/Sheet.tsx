import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ModalWindow } from './ModalWindow';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen's height and leaves scrolling to the content, for a List. */
  tall?: boolean;
  children: ReactNode;
}

function SheetPanel({ title, onClose, tall, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottom}
      style={[styles.backdrop, { paddingTop: top + spacing.huge }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        aria-modal
        role="dialog"
        aria-label={title}
        style={[styles.panel, tall && styles.tall, { paddingBottom: bottom }]}
      >
        <Row style={styles.header}>
          <Text grow role="heading" variant="section">
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        {tall ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet, open while it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <ModalWindow
      transparent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </ModalWindow>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    tall: { flex: 1 },
    header: { paddingTop: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xs },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  }),
);
