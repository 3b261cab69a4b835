import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditGate } from '@/components/admin/EditGate';
import { ProjectEditor } from '@/components/admin/projects/ProjectEditor';

export default function EditProjectRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditGate entityType="projects" recordId={id}>
      <ProjectEditor projectId={id} />
    </EditGate>
  );
}
