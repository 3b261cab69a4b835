import { useState, type ReactElement, type ReactNode } from 'react';
import type { IconName } from '@/constants/icons';
import { matchesSearch } from '@/utils/search';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ItemRow } from './ItemRow';
import { List, ListToolbar } from './List';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MAX_UNSEARCHED_OPTIONS = 6;

export interface SelectOption<Id extends string = string> {
  id: Id;
  title: string;
  detail?: string;
  icon?: IconName;
}

interface SelectSheetProps<Id extends string> {
  title: string;
  options: SelectOption<Id>[];
  selectedId?: Id | null;
  onSelect: (id: Id) => void;
  onClose: () => void;
}

/** A single choice. Long lists get a search field. */
export function SelectSheet<Id extends string>({
  title,
  options,
  selectedId,
  onSelect,
  onClose,
}: SelectSheetProps<Id>): ReactNode {
  const [query, setQuery] = useState('');

  function renderOption({ id, ...rowProps }: SelectOption<Id>): ReactElement {
    function selectOption(): void {
      onClose();
      onSelect(id);
    }
    return (
      <Card key={id} onPress={selectOption}>
        <ItemRow
          {...rowProps}
          trailing={id === selectedId && <Icon name="checkmark-circle" color="successText" />}
        />
      </Card>
    );
  }

  if (options.length <= MAX_UNSEARCHED_OPTIONS) {
    return (
      <Sheet title={title} onClose={onClose}>
        {options.map(renderOption)}
      </Sheet>
    );
  }
  return (
    <Sheet tall title={title} onClose={onClose}>
      <ListToolbar>
        <SearchField placeholder="Search" value={query} onChange={setQuery} />
      </ListToolbar>
      <List
        data={options.filter((option) => matchesSearch(query, [option.title, option.detail]))}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title="No matches" message="Try fewer letters." />
        }
      />
    </Sheet>
  );
}
