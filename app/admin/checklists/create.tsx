import type { ReactNode } from 'react';
import { TemplateEditor } from '@/components/admin/checklists/TemplateEditor';

export default function CreateTemplateRoute(): ReactNode {
  return <TemplateEditor />;
}
