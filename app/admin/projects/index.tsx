import type { ReactNode } from 'react';
import { ReferenceListScreen } from '@/components/admin/ReferenceListScreen';

export default function ProjectsRoute(): ReactNode {
  return <ReferenceListScreen entityType="projects" />;
}
