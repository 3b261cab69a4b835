import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListToolbar } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { DaySwitch } from './DaySwitch';

interface BoardToolbarProps {
  date: string;
  onDateChange: (date: string) => void;
  /** Null while the search is closed. */
  query: string | null;
  onQueryChange: (query: string | null) => void;
}

export function BoardToolbar({
  date,
  onDateChange,
  query,
  onQueryChange,
}: BoardToolbarProps): ReactNode {
  return (
    <ListToolbar>
      <SyncBanner />
      {query === null ? (
        <Row gap="sm" style={styles.row}>
          <DaySwitch date={date} onChange={onDateChange} />
          <IconButton
            tinted
            icon="search-outline"
            label="Search drivers"
            onPress={() => onQueryChange('')}
          />
        </Row>
      ) : (
        <Row gap="sm" style={styles.row}>
          <Column grow>
            <SearchField
              autoFocus
              placeholder="Search by driver or rego"
              value={query}
              onChange={onQueryChange}
            />
          </Column>
          <Button
            size="compact"
            variant="text"
            label="Cancel"
            onPress={() => onQueryChange(null)}
          />
        </Row>
      )}
    </ListToolbar>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.sm } });
