import { useState, type ReactNode } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { LinkCard } from '@/components/ui/LinkCard';
import { List, ListToolbar } from '@/components/ui/List';
import { PickerField } from '@/components/ui/PickerField';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { PLAN_FIELD_LABELS } from '@/constants/planFieldLabels';
import { spacing } from '@/constants/theme';
import { useRecordList } from '@/hooks/sync/useRecords';
import { compareNames } from '@/server/src/domain/comparators';
import { findNameConflict } from '@/server/src/domain/referenceData';
import type { Location, TypedLocation } from '@/services/api/generated/api.schemas';
import type { JobForm } from '@/services/jobs/jobForm';
import { matchesSearch } from '@/utils/search';
import { TypedLocationCard } from './TypedLocationCard';

type StopOption = TypedLocation & Partial<Location>;

interface StopPickerProps {
  options: StopOption[];
  onSelect: (id: string) => void;
  onAdd: (location: TypedLocation) => void;
}

function StopPicker({ options, onSelect, onAdd }: StopPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const typedName = query.trim();
  const isNewName = typedName !== '' && !findNameConflict(options, undefined, typedName);
  const matches = options
    .filter(({ name, address }) => matchesSearch(query, [name, address]))
    .sort((first, second) => compareNames(first.name, second.name));

  return (
    <>
      <ListToolbar>
        <SearchField placeholder="Search, or type a new place" value={query} onChange={setQuery} />
      </ListToolbar>
      <List
        data={matches}
        renderItem={({ item }) => (
          <LinkCard
            icon="location-outline"
            title={item.name}
            detail={item.address}
            onPress={() => onSelect(item.id)}
          />
        )}
        ListFooterComponent={
          isNewName ? <TypedLocationCard name={typedName} onAdd={onAdd} /> : null
        }
        ListFooterComponentStyle={matches.length > 0 && styles.footer}
      />
    </>
  );
}

/** Picks one of the company's locations for a stop, or adds the one that the driver types. */
export function DriverStopField({ name }: { name: 'originId' | 'destinationId' }): ReactNode {
  const { control, setValue } = useFormContext<JobForm>();
  const newLocations = useWatch({ control, name: 'newLocations' });
  const options: StopOption[] = [...useRecordList('locations'), ...newLocations];
  const [isOpen, setIsOpen] = useState(false);
  const label = PLAN_FIELD_LABELS[name];

  function selectLocation(id: string): void {
    setIsOpen(false);
    setValue(name, id, { shouldValidate: true });
  }

  function addLocation(location: TypedLocation): void {
    setValue('newLocations', [...newLocations, location]);
    selectLocation(location.id);
  }

  return (
    <>
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <PickerField
            ref={field.ref}
            label={label}
            valueText={options.find(({ id }) => id === field.value)?.name}
            error={fieldState.error?.message}
            onPress={() => setIsOpen(true)}
          />
        )}
      />
      {isOpen && (
        <Sheet tall title={label} onClose={() => setIsOpen(false)}>
          <StopPicker
            options={options.filter((option) => !option.archivedAt)}
            onSelect={selectLocation}
            onAdd={addLocation}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
