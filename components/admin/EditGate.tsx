import type { ReactNode } from 'react';
import { useRecord } from '@/hooks/sync/useRecords';
import { useUnsyncedItems } from '@/hooks/sync/useSyncStatus';
import type { ReferenceType } from '@/server/src/domain/referenceData';
import { getOperation } from '@/services/sync/outboxItem';
import { MissingRecordScreen } from './MissingRecordScreen';

interface EditGateProps {
  entityType: ReferenceType;
  recordId: string;
  children: ReactNode;
}

/** Renders an editor once its record is known. A refused new record exists only in the outbox. */
export function EditGate({ entityType, recordId, children }: EditGateProps): ReactNode {
  const record = useRecord(entityType, recordId);
  const isQueued = useUnsyncedItems().some((item) =>
    getOperation(item).getRecordIds(item.payload).writes.includes(recordId),
  );
  return record || isQueued ? children : <MissingRecordScreen entityType={entityType} />;
}
