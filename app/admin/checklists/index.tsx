import type { ReactNode } from 'react';
import { ReferenceListScreen } from '@/components/admin/ReferenceListScreen';
import type { BadgeProps } from '@/components/ui/Badge';
import { isExclusiveChecklistType } from '@/server/src/domain/checklistTemplates';
import type { ChecklistTemplate } from '@/services/api/generated/api.schemas';
import { describeTemplate } from '@/utils/adminFormat';

function getTemplateBadge({ type }: ChecklistTemplate): BadgeProps {
  return isExclusiveChecklistType(type)
    ? { tone: 'success', label: 'In use' }
    : { tone: 'info', label: 'Per job' };
}

export default function TemplatesRoute(): ReactNode {
  return (
    <ReferenceListScreen
      entityType="checklistTemplates"
      describeRecord={describeTemplate}
      getBadge={getTemplateBadge}
    />
  );
}
