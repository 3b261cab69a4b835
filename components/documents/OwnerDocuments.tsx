import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useJobQuery } from '@/hooks/jobs/useJobQuery';
import { useCurrentUser } from '@/hooks/session/useAccount';
import { useRecords } from '@/hooks/sync/useRecords';
import type { Document } from '@/services/api/generated/api.schemas';
import { listOwnerDocuments } from '@/services/documents/documentSelectors';
import { DocumentCards } from './DocumentCards';

type DocumentOwner = Pick<Document, 'ownerType' | 'ownerId'>;

interface DocumentSectionProps {
  owner: DocumentOwner;
  documents: Document[];
}

function DocumentSection({ owner, documents }: DocumentSectionProps): ReactNode {
  const canAttach = useCurrentUser().role === 'allocator';
  return (
    <Column>
      <SectionHeading>Documents</SectionHeading>
      <DocumentCards>{(renderCard) => documents.map(renderCard)}</DocumentCards>
      {documents.length === 0 && <Text color="muted">No documents</Text>}
      {canAttach && (
        <Button
          size="compact"
          variant="outline"
          icon="attach-outline"
          label="Attach a document"
          onPress={() => router.push({ pathname: '/allocator/documents/create', params: owner })}
        />
      )}
    </Column>
  );
}

/** A job holds its own documents, and may be too old to be on the phone. */
function JobDocumentSection({ owner }: { owner: DocumentOwner }): ReactNode {
  const { data: job } = useJobQuery(owner.ownerId);
  return job && <DocumentSection owner={owner} documents={job.documents} />;
}

/** One record's documents under a heading, with Attach and Remove for allocators. */
export function OwnerDocuments(owner: DocumentOwner): ReactNode {
  const { ownerType, ownerId } = owner;
  const documents = useRecords((records) =>
    ownerType === 'job' ? null : listOwnerDocuments(records, ownerType, ownerId),
  );
  if (!documents) return <JobDocumentSection owner={owner} />;
  return <DocumentSection owner={owner} documents={documents} />;
}
