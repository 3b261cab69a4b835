import type { ReactNode } from 'react';
import { useRecords } from '@/hooks/sync/useRecords';
import type { Job } from '@/services/api/generated/api.schemas';
import { listJobDocuments } from '@/services/documents/documentSelectors';
import { DocumentCards } from './DocumentCards';

/** The documents of a job, its project and its locations. Renders nothing when there are none. */
export function JobDocuments({ job }: { job: Job }): ReactNode {
  const documents = useRecords((records) => listJobDocuments(records, job));
  return <DocumentCards>{(renderCard) => documents.map(renderCard)}</DocumentCards>;
}
