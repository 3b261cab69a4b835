import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { borderWidths, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { Column } from './Layout';
import { ScrollArea } from './ScrollArea';

interface ScreenProps {
  header?: ReactNode;
  /** The main action, fixed above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a List, or must not scroll. */
  scrollable?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, scrollable = true, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {header}
      {scrollable ? (
        <ScrollArea footerHeight={footerHeight}>{children}</ScrollArea>
      ) : (
        <Column grow gap="none">
          {children}
        </Column>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Column
            gap="sm"
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    footer: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: borderWidths.regular,
      borderColor: colors.border,
      backgroundColor: colors.page,
    },
  }),
);
