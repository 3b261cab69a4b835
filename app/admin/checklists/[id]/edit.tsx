import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TemplateEditor } from '@/components/admin/checklists/TemplateEditor';
import { EditGate } from '@/components/admin/EditGate';

export default function EditTemplateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditGate entityType="checklistTemplates" recordId={id}>
      <TemplateEditor templateId={id} />
    </EditGate>
  );
}
