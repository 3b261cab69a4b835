import { useState, type ReactNode } from 'react';
import { NotificationNotice } from '@/components/messages/NotificationNotice';
import { ThreadCard } from '@/components/messages/ThreadCard';
import { VoiceToggle } from '@/components/messages/VoiceToggle';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { List, ListToolbar } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useThreads } from '@/hooks/messages/useThreads';
import { useUnreadMessageCount } from '@/hooks/messages/useUnreadMessageCount';
import { matchesSearch } from '@/utils/search';

export default function AllocatorMessagesRoute(): ReactNode {
  const [query, setQuery] = useState('');
  const subtitle = `${useUnreadMessageCount()} unread`;
  const threads = useThreads().filter(({ driver }) => matchesSearch(query, [driver.name]));

  return (
    <Screen
      scrollable={false}
      header={<TabHeader title="Messages" subtitle={subtitle} trailing={<VoiceToggle />} />}
    >
      <ListToolbar>
        <SyncBanner />
        <NotificationNotice />
        <SearchField placeholder="Search drivers" value={query} onChange={setQuery} />
      </ListToolbar>
      <List
        data={threads}
        renderItem={({ item }) => <ThreadCard {...item} />}
        ListEmptyComponent={
          <FirstSyncState>
            <EmptyState
              icon={query ? 'search-outline' : 'chatbubbles-outline'}
              title={query ? 'No matching driver' : 'No messages yet'}
              message={query ? 'Try fewer letters.' : 'Each driver gets a thread once invited.'}
            />
          </FirstSyncState>
        }
      />
    </Screen>
  );
}
