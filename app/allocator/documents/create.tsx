import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DocumentFileCard } from '@/components/documents/DocumentFileCard';
import { DocumentOwnerCard } from '@/components/documents/DocumentOwnerCard';
import { DocumentPrivacyCard } from '@/components/documents/DocumentPrivacyCard';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { documentOwnerSchema, useDocumentForm } from '@/hooks/documents/useDocumentForm';
import { useRecords } from '@/hooks/sync/useRecords';
import { getDocumentOwnerName } from '@/services/documents/documentOwners';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

function confirmAndClose(): void {
  showToast('success', 'Document added');
  goBack();
}

/** With the parameters `ownerType` and `ownerId`, the form does not ask for an owner. */
export default function CreateDocumentRoute(): ReactNode {
  const fixedOwner = documentOwnerSchema.safeParse(useLocalSearchParams()).data;
  const ownerName = useRecords(
    (records) => fixedOwner && getDocumentOwnerName(records, fixedOwner),
  );
  const { form, saveDocument } = useDocumentForm(fixedOwner, confirmAndClose);

  return (
    <Screen
      header={<StackHeader title="Add document" subtitle={ownerName} />}
      footer={<Button icon="checkmark" label="Save document" onPress={saveDocument} />}
    >
      <DocumentFileCard form={form} />
      {!fixedOwner && <DocumentOwnerCard control={form.control} />}
      <DocumentPrivacyCard control={form.control} />
    </Screen>
  );
}
