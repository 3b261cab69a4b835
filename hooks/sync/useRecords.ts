import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { KeyedEntityType, Records, SyncedRecord } from '@/services/sync/records';
import { useSession } from '../session/useSession';

/** Re-renders when the selection changes shallowly, so `select` must not build nested objects. */
export function useRecords<Selection>(select: (records: Records) => Selection): Selection {
  const selectShallow = useShallow(select);
  return useStore(useSession().recordsStore, (state) => selectShallow(state.records));
}

export function useRecord<Type extends KeyedEntityType>(
  entityType: Type,
  id: string | null | undefined,
): SyncedRecord<Type> | undefined {
  return useRecords((records) => (id ? records[entityType][id] : undefined));
}

/** Returns every record of a type, in no particular order. Copy the array before sorting it. */
export function useRecordList<Type extends KeyedEntityType>(
  entityType: Type,
): SyncedRecord<Type>[] {
  const recordsById = useStore(useSession().recordsStore, (state) => state.records[entityType]);
  return useMemo(() => Object.values<SyncedRecord<Type>>(recordsById), [recordsById]);
}

export function useAreRecordsLoaded(): boolean {
  return useStore(useSession().recordsStore, (state) => state.isLoaded);
}
