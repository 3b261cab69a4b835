import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards with the page's margins. Rows are recycled, so keep no state in them. */
export function List<Item extends { id: string }>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A new first row must come into view, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

/** Holds a search field, chips or a banner above a List. */
export function ListToolbar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.md },
  separator: { height: spacing.md },
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
