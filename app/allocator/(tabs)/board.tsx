import { useState, type ReactNode } from 'react';
import { FirstRunGuide } from '@/components/admin/FirstRunGuide';
import { BoardHeader } from '@/components/board/BoardHeader';
import { BoardList } from '@/components/board/BoardList';
import { BoardToolbar } from '@/components/board/BoardToolbar';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { useNeedsFirstRun } from '@/hooks/admin/useNeedsFirstRun';
import { useBoard } from '@/hooks/board/useBoard';
import { useBoardDate } from '@/hooks/board/useBoardDate';
import { useAreRecordsLoaded } from '@/hooks/sync/useRecords';
import { openNewJob } from '@/utils/runNavigation';

export default function BoardRoute(): ReactNode {
  const [selectedDate, setSelectedDate] = useState<string>();
  const [query, setQuery] = useState<string | null>(null);
  const date = useBoardDate(selectedDate);
  const board = useBoard(date);
  const isLoaded = useAreRecordsLoaded();
  const needsFirstRun = useNeedsFirstRun();
  const header = <BoardHeader board={board} date={date} />;

  if (!isLoaded || needsFirstRun) {
    return (
      <Screen header={header}>
        <FirstSyncState>
          <SyncBanner />
          <FirstRunGuide />
        </FirstSyncState>
      </Screen>
    );
  }
  return (
    <Screen scrollable={false} header={header}>
      <BoardToolbar
        date={date}
        onDateChange={setSelectedDate}
        query={query}
        onQueryChange={setQuery}
      />
      {/* The key returns the list to the top for another day or a search. */}
      <BoardList key={query === null ? date : 'search'} board={board} date={date} query={query} />
      {query === null && (
        <FloatingButton icon="add" label="Add job" onPress={() => openNewJob(null, date)} />
      )}
    </Screen>
  );
}
