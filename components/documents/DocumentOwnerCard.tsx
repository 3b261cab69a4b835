import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { RequirementCard } from '@/components/capture/RequirementCard';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SelectField } from '@/components/ui/SelectField';
import { DOCUMENT_OWNER_LABELS, DOCUMENT_OWNER_OPTIONS } from '@/constants/documentLabels';
import type { DocumentForm } from '@/hooks/documents/useDocumentForm';
import { useRecords } from '@/hooks/sync/useRecords';
import { compareNames } from '@/server/src/domain/comparators';
import type { DocumentOwnerType } from '@/services/api/generated/api.schemas';
import { getDocumentOwnerName, listDocumentOwnerIds } from '@/services/documents/documentOwners';

export function DocumentOwnerCard({ control }: { control: Control<DocumentForm> }): ReactNode {
  const {
    field: { value: ownerType, onChange: setOwnerType },
  } = useController({ control, name: 'ownerType' });
  const {
    field: { ref, value: ownerId, onChange: setOwnerId },
    fieldState,
  } = useController({ control, name: 'ownerId' });
  const records = useRecords((allRecords) => allRecords);
  const ownerOptions = listDocumentOwnerIds(records, ownerType)
    .map((id) => ({ id, title: getDocumentOwnerName(records, { ownerType, ownerId: id }) }))
    .sort((first, second) => compareNames(first.title, second.title));

  function chooseOwnerType(chosenType: DocumentOwnerType): void {
    if (chosenType !== ownerType) setOwnerId('');
    setOwnerType(chosenType);
  }

  return (
    <RequirementCard icon="link-outline" title="Belongs to" isDone={ownerId !== ''}>
      <ChipGroup
        label="Belongs to"
        options={DOCUMENT_OWNER_OPTIONS}
        value={ownerType}
        onChange={chooseOwnerType}
      />
      <SelectField
        icon={DOCUMENT_OWNER_LABELS[ownerType].icon}
        label={`Which ${DOCUMENT_OWNER_LABELS[ownerType].label.toLowerCase()}`}
        ref={ref}
        options={ownerOptions}
        value={ownerId}
        onChange={setOwnerId}
        error={fieldState.error?.message}
      />
    </RequirementCard>
  );
}
