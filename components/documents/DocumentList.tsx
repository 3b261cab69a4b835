import { useState, type ReactNode } from 'react';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { EmptyState } from '@/components/ui/EmptyState';
import { List, ListToolbar } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { useRecords } from '@/hooks/sync/useRecords';
import type { Document } from '@/services/api/generated/api.schemas';
import { getDocumentOwnerName } from '@/services/documents/documentOwners';
import { matchesSearch } from '@/utils/search';
import { DocumentCards } from './DocumentCards';

interface DocumentListProps {
  documents: Document[];
  emptyMessage: string;
}

/** A screen's list of documents, searchable by title and by what they belong to. */
export function DocumentList({ documents, emptyMessage }: DocumentListProps): ReactNode {
  const [query, setQuery] = useState('');
  const matchingDocuments = useRecords((records) =>
    documents.filter((document) =>
      matchesSearch(query, [document.title, getDocumentOwnerName(records, document)]),
    ),
  );
  const emptyState = (
    <FirstSyncState>
      <EmptyState
        icon={query ? 'search-outline' : 'document-text-outline'}
        title={query ? 'No matching documents' : 'No documents'}
        message={query ? 'Try a title, site, rego or job number.' : emptyMessage}
      />
    </FirstSyncState>
  );

  return (
    <>
      <ListToolbar>
        <SearchField placeholder="Search documents" value={query} onChange={setQuery} />
      </ListToolbar>
      <DocumentCards>
        {(renderCard) => (
          <List
            data={matchingDocuments}
            renderItem={({ item }) => renderCard(item)}
            ListEmptyComponent={emptyState}
          />
        )}
      </DocumentCards>
    </>
  );
}
