import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { User } from '@/services/api/generated/api.schemas';

/** An active user has no badge. */
export function UserStatusBadge({ user }: { user: User }): ReactNode {
  if (user.archivedAt) return <Badge tone="neutral" label="Archived" />;
  return user.joinedAt ? null : <Badge tone="warning" label="Invited" />;
}
