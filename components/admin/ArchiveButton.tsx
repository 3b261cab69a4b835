import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { REFERENCE_LABELS } from '@/constants/adminLabels';
import { useSession } from '@/hooks/session/useSession';
import { useSaveAction } from '@/hooks/useSaveAction';
import { getRecordName, type ReferenceType } from '@/server/src/domain/referenceData';
import type { SyncedRecord } from '@/services/sync/records';
import { generateId } from '@/utils/ids';
import { showToast } from '@/utils/toast';

export interface ArchiveButtonProps {
  entityType: ReferenceType;
  record: SyncedRecord<ReferenceType>;
  /** A consequence of restoring that needs confirmation. Archiving is always confirmed. */
  restoreWarning?: string;
}

/** Archives an active record, and restores an archived one. */
export function ArchiveButton({
  entityType,
  record,
  restoreWarning,
}: ArchiveButtonProps): ReactNode {
  const { outbox, services } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getRecordName(record);
  const shouldArchive = record.archivedAt === null;
  const label = shouldArchive ? 'Archive' : 'Restore';
  const { noun, archiveMessage } = REFERENCE_LABELS[entityType];
  const warning = shouldArchive ? archiveMessage : restoreWarning;

  const saveChange = useSaveAction(async () => {
    await outbox.enqueue('archiveChange', {
      id: generateId(),
      entityType,
      recordId: record.id,
      isArchived: shouldArchive,
      savedAt: services.clock.now().toISOString(),
    });
    showToast('success', `${name} ${shouldArchive ? 'archived' : 'restored'}`);
  });

  return (
    <>
      <Button
        flex={1}
        variant="outline"
        icon={shouldArchive ? 'archive-outline' : 'arrow-undo-outline'}
        label={label}
        onPress={warning ? () => setIsConfirming(true) : saveChange}
      />
      {isConfirming && warning !== undefined && (
        <ConfirmDialog
          title={`${label} ${name}?`}
          message={warning}
          confirmLabel={`${label} ${noun}`}
          confirmVariant={shouldArchive ? 'danger' : 'primary'}
          onConfirm={saveChange}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
