import { useState, type ReactNode } from 'react';
import { DocumentList } from '@/components/documents/DocumentList';
import { MyDocuments } from '@/components/documents/MyDocuments';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TabHeader } from '@/components/ui/Headers';
import { ListToolbar } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { DOCUMENT_OWNER_OPTIONS } from '@/constants/documentLabels';
import { useSession } from '@/hooks/session/useSession';
import { useRecords } from '@/hooks/sync/useRecords';
import { listSharedDocuments } from '@/services/documents/documentSelectors';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'driver', label: 'My documents' },
  ...DOCUMENT_OWNER_OPTIONS.filter((option) => option.value !== 'driver'),
];

export default function DriverDocumentsRoute(): ReactNode {
  const { userId } = useSession();
  const [filter, setFilter] = useState('all');
  const documents = useRecords((records) => listSharedDocuments(records, userId));

  return (
    <Screen
      scrollable={false}
      header={<TabHeader title="Documents" subtitle="Saved documents open without signal" />}
    >
      <ListToolbar>
        <ChipGroup
          scrollable
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </ListToolbar>
      {filter === 'driver' ? (
        <MyDocuments />
      ) : (
        <DocumentList
          documents={documents.filter(({ ownerType }) => filter === 'all' || ownerType === filter)}
          emptyMessage="Site plans, permits and vehicle papers appear here when your office adds them."
        />
      )}
    </Screen>
  );
}
