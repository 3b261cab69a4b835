import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Row } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { List, ListToolbar } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { REFERENCE_LABELS } from '@/constants/adminLabels';
import { useRecordList } from '@/hooks/sync/useRecords';
import { compareNames } from '@/server/src/domain/comparators';
import { getRecordName, type ReferenceType } from '@/server/src/domain/referenceData';
import type { SyncedRecord } from '@/services/sync/records';
import { matchesSearch } from '@/utils/search';
import { formatNumber, joinDetails } from '@/utils/textFormat';

const ARCHIVED_BADGE: BadgeProps = { tone: 'neutral', label: 'Archived' };

interface ReferenceListScreenProps<Type extends ReferenceType> {
  entityType: Type;
  describeRecord?: (record: SyncedRecord<Type>) => string;
  getBadge?: (record: SyncedRecord<Type>) => BadgeProps | null;
  canImport?: boolean;
}

/** By name, with archived records last. */
function compareRecords(
  first: SyncedRecord<ReferenceType>,
  second: SyncedRecord<ReferenceType>,
): number {
  return (
    Number(first.archivedAt !== null) - Number(second.archivedAt !== null) ||
    compareNames(getRecordName(first), getRecordName(second))
  );
}

function formatRecordCounts(records: SyncedRecord<ReferenceType>[]): string {
  const archivedCount = records.filter(({ archivedAt }) => archivedAt).length;
  return joinDetails(
    records.length > 0 && `${formatNumber(records.length - archivedCount)} active`,
    archivedCount > 0 && `${formatNumber(archivedCount)} archived`,
  );
}

export function ReferenceListScreen<Type extends ReferenceType>({
  entityType,
  describeRecord,
  getBadge,
  canImport,
}: ReferenceListScreenProps<Type>): ReactNode {
  const { title, noun, icon, listPath, emptyMessage } = REFERENCE_LABELS[entityType];
  const [query, setQuery] = useState('');
  const records = useRecordList(entityType);
  const rows = useMemo(
    () =>
      [...records].sort(compareRecords).map((record) => ({
        id: record.id,
        name: getRecordName(record),
        detail: describeRecord?.(record),
        badge: record.archivedAt ? ARCHIVED_BADGE : getBadge?.(record),
      })),
    [records, describeRecord, getBadge],
  );

  const footer = (
    <Row gap="sm">
      {canImport && (
        <Button
          flex={2}
          variant="outline"
          label="Import CSV"
          onPress={() => router.push(`${listPath}/import`)}
        />
      )}
      <Button
        flex={3}
        icon="add"
        label={`Add ${noun}`}
        onPress={() => router.push(`${listPath}/create`)}
      />
    </Row>
  );
  const emptyState = query ? (
    <EmptyState icon="search-outline" title={`No matching ${noun}`} message="Try fewer letters." />
  ) : (
    <EmptyState icon={icon} title={`No ${noun}s yet`} message={emptyMessage} />
  );

  return (
    <Screen
      scrollable={false}
      header={<StackHeader title={title} subtitle={formatRecordCounts(records)} />}
      footer={footer}
    >
      <ListToolbar>
        <SyncBanner />
        {rows.length > 0 && (
          <SearchField placeholder={`Search ${noun}s`} value={query} onChange={setQuery} />
        )}
      </ListToolbar>
      <List
        data={rows.filter(({ name, detail }) => matchesSearch(query, [name, detail]))}
        renderItem={({ item: { id, name, detail, badge } }) => (
          <LinkCard
            icon={icon}
            tone={badge?.tone}
            title={name}
            detail={detail}
            trailing={badge && <Badge {...badge} />}
            onPress={() => router.push(`${listPath}/${id}`)}
          />
        )}
        ListEmptyComponent={<FirstSyncState>{emptyState}</FirstSyncState>}
      />
    </Screen>
  );
}
