import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TemplateEditor } from '@/components/admin/checklists/TemplateEditor';
import { EditGate } from '@/components/admin/EditGate';

export default function EditTemplateRoute(): ReactNode {
  const { id, itemIndex } = useLocalSearchParams<{ id: string; itemIndex?: string }>();
  return (
    <EditGate entityType="checklistTemplates" recordId={id}>
      <TemplateEditor templateId={id} initialItemIndex={itemIndex ? Number(itemIndex) : null} />
    </EditGate>
  );
}
