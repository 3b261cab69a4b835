import type { ReactNode } from 'react';
import { ProjectEditor } from '@/components/admin/projects/ProjectEditor';

export default function CreateProjectRoute(): ReactNode {
  return <ProjectEditor />;
}
