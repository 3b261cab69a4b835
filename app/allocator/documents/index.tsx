import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { DocumentList } from '@/components/documents/DocumentList';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { StackHeader } from '@/components/ui/Headers';
import { ListToolbar } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { DOCUMENT_OWNER_OPTIONS } from '@/constants/documentLabels';
import { useRecords } from '@/hooks/sync/useRecords';
import { listDocuments } from '@/services/documents/documentSelectors';

const FILTER_OPTIONS = [{ value: 'all', label: 'All' }, ...DOCUMENT_OWNER_OPTIONS];

export default function AllocatorDocumentsRoute(): ReactNode {
  const [filter, setFilter] = useState('all');
  const documents = useRecords(listDocuments);

  return (
    <Screen
      scrollable={false}
      header={<StackHeader title="Documents" />}
      footer={
        <Button
          icon="add"
          label="Add document"
          onPress={() => router.push('/allocator/documents/create')}
        />
      }
    >
      <ListToolbar>
        <SyncBanner />
        <ChipGroup
          scrollable
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </ListToolbar>
      <DocumentList
        documents={documents.filter(({ ownerType }) => filter === 'all' || ownerType === filter)}
        emptyMessage="Add a site plan, permit or rego paper, and drivers have it even without signal."
      />
    </Screen>
  );
}
