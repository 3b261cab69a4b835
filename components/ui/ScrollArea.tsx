import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '@/constants/theme';

const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** A screen's scrolling content. Keeps the focused field above the keyboard and the footer. */
export function ScrollArea({
  footerHeight,
  children,
}: {
  footerHeight: number;
  children: ReactNode;
}): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      // The margin keeps the title of the field's card in view.
      scrollRef.current?.scrollTo({ y: Math.max(0, top - 2 * sizes.thumbnail) });
    });
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + spacing.huge}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

export type FocusTargetRef = Ref<{ focus: () => void }>;

/** Gives a control without a text input a `focus` method, so a form can scroll to its error. */
export function FocusTarget({
  ref,
  children,
}: {
  ref?: FocusTargetRef;
  children: ReactNode;
}): ReactNode {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));
  return (
    <View ref={viewRef} collapsable={false} style={styles.target}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  target: { gap: spacing.xs },
});
