import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/ItemRow';
import type { IconName } from '@/constants/icons';

interface RequirementCardProps {
  icon: IconName;
  title: string;
  isDone: boolean;
  /** Replaces the Required or Done badge. */
  badge?: ReactNode;
  children: ReactNode;
}

export function RequirementCard({
  icon,
  title,
  isDone,
  badge,
  children,
}: RequirementCardProps): ReactNode {
  const stateBadge = isDone ? (
    <Badge tone="success" icon="checkmark" label="Done" />
  ) : (
    <Badge tone="danger" label="Required" />
  );
  return (
    <Card>
      <ItemRow icon={icon} title={title} trailing={badge || stateBadge} />
      {children}
    </Card>
  );
}
