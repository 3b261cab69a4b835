import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { List, ListToolbar } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { UserCard } from '@/components/users/UserCard';
import { useRecordList } from '@/hooks/sync/useRecords';
import { compareNames } from '@/server/src/domain/comparators';
import type { User } from '@/services/api/generated/api.schemas';
import { matchesSearch } from '@/utils/search';
import { formatRole } from '@/utils/userFormat';

const FILTER_OPTIONS = [
  { value: 'current', label: 'Current' },
  { value: 'invited', label: 'Invited' },
  { value: 'archived', label: 'Archived' },
] as const;

type UserFilter = (typeof FILTER_OPTIONS)[number]['value'];

function matchesFilter(user: User, filter: UserFilter): boolean {
  if (user.archivedAt) return filter === 'archived';
  return filter === 'current' || (filter === 'invited' && !user.joinedAt);
}

export default function UsersRoute(): ReactNode {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<UserFilter>('current');
  const users = useRecordList('users')
    .filter((user) => matchesFilter(user, filter))
    .filter((user) => matchesSearch(query, [user.name, user.email, formatRole(user)]))
    .sort((first, second) => compareNames(first.name, second.name));

  return (
    <Screen
      scrollable={false}
      header={<StackHeader title="Users" />}
      footer={
        <Button
          icon="person-add-outline"
          label="Invite user"
          onPress={() => router.push('/admin/users/create')}
        />
      }
    >
      <ListToolbar>
        <SyncBanner />
        <SearchField
          placeholder="Search by name, email or role"
          value={query}
          onChange={setQuery}
        />
        <ChipGroup label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </ListToolbar>
      <List
        data={users}
        renderItem={({ item }) => (
          <UserCard user={item} onPress={() => router.push(`/admin/users/${item.id}`)} />
        )}
        ListEmptyComponent={
          <FirstSyncState>
            <EmptyState
              icon="people-outline"
              title={query ? 'No matching user' : `No ${filter} users`}
              message={query ? 'Check the spelling, or try another filter.' : undefined}
            />
          </FirstSyncState>
        }
      />
    </Screen>
  );
}
