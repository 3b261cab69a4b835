import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { Column } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { List } from '@/components/ui/List';
import { spacing } from '@/constants/theme';
import { useMapMode } from '@/hooks/board/useMapMode';
import { useToday } from '@/hooks/useClock';
import type { Board } from '@/services/board/board';
import { openRun } from '@/utils/runNavigation';
import { matchesSearch } from '@/utils/search';
import { formatCount } from '@/utils/textFormat';
import { BoardFigures } from './BoardFigures';
import { DriverCard } from './DriverCard';
import { DriverPlanCard } from './DriverPlanCard';
import { MapPanel } from './MapPanel';

interface BoardListProps {
  board: Board;
  date: string;
  /** Any text, even empty, hides all but the drivers, so that the matches fit above the keyboard. */
  query: string | null;
}

export function BoardList({ board, date, query }: BoardListProps): ReactNode {
  const isToday = date === useToday();
  const mapMode = useMapMode('map');
  const isSearching = query !== null;
  const drivers = isSearching
    ? board.drivers.filter(({ name, rego }) => matchesSearch(query, [name, rego]))
    : board.drivers;
  const unassignedCount = board.unassignedJobs.length;

  const overview = (
    <Column style={styles.header}>
      <BoardFigures board={board} date={date} />
      {isToday && (
        <MapPanel drivers={board.drivers.filter(({ shift }) => shift)} mapMode={mapMode} />
      )}
    </Column>
  );
  const unassignedLink = (
    <Column style={styles.footer}>
      <LinkCard
        icon="cube-outline"
        tone="info"
        title={formatCount(unassignedCount, 'unassigned job')}
        detail="Choose who takes each one"
        onPress={() => openRun(null, date)}
      />
    </Column>
  );

  return (
    <List
      data={drivers}
      renderItem={({ item }) =>
        isToday ? <DriverCard driver={item} /> : <DriverPlanCard driver={item} date={date} />
      }
      contentContainerStyle={styles.content}
      ListHeaderComponent={isSearching ? null : overview}
      ListFooterComponent={isSearching || unassignedCount === 0 ? null : unassignedLink}
      ListEmptyComponent={
        isSearching ? (
          <EmptyState
            icon="search-outline"
            title="No drivers found"
            message="Try part of a name or rego."
          />
        ) : (
          <EmptyState
            icon="people-outline"
            title="No drivers yet"
            message="Drivers appear here once an admin invites them."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
