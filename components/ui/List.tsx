import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '@/constants/theme';

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

const CARD_LIST_PROPS = {
  keyExtractor: (item: { id: string }): string => item.id,
  ItemSeparatorComponent: Separator,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

/** A virtualised list of cards with the page's margins. Rows are recycled, so keep no state in them. */
export function List<Item extends { id: string }>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      {...CARD_LIST_PROPS}
      contentContainerStyle={styles.content}
      // A new first row must come into view, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

/** For rows that leave in quick succession: FlashList throws if a removed row reports its layout. */
export function QueueList<Item extends { id: string }>(props: FlatListProps<Item>): ReactNode {
  return <FlatList {...CARD_LIST_PROPS} contentContainerStyle={styles.content} {...props} />;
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
