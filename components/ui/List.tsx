import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '@/constants/theme';

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** In screen heights. The default of 21 would keep most of a large fleet's rows mounted. */
const WINDOW_SIZE = 7;
/** In screen heights, so that the next page arrives before the user reaches the end. */
const END_THRESHOLD = 1;

/**
 * A virtualised list of cards with the page's margins. Rows unmount off screen, so keep no state
 * in them. Not FlashList: it can throw when its data shrinks, which sync causes at any time.
 */
export function List<Item extends { id: string }>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={Separator}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={WINDOW_SIZE}
      onEndReachedThreshold={END_THRESHOLD}
      // On Android, a map that is detached off screen comes back with stale markers.
      removeClippedSubviews={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

/** Holds a search field, chips or a banner above a List. */
export function ListToolbar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { padding: spacing.lg, paddingTop: spacing.md },
  separator: { height: spacing.md },
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
