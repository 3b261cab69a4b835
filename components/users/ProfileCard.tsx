import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useRecord, useRecords } from '@/hooks/sync/useRecords';
import type { User } from '@/services/api/generated/api.schemas';
import { findOpenShift } from '@/services/sync/selectors';
import { joinDetails } from '@/utils/textFormat';
import { formatRole } from '@/utils/userFormat';
import { UserStatusBadge } from './UserStatusBadge';

export function ProfileCard({ user }: { user: User }): ReactNode {
  const shift = useRecords((records) => findOpenShift(records, user.id));
  const vehicle = useRecord('vehicles', shift?.vehicleId);
  return (
    <Card variant="hero">
      <Row wrap justify="space-between">
        <Text variant="overline">{formatRole(user)}</Text>
        {shift && !user.archivedAt ? (
          <Badge tone="accent" label={joinDetails('On shift', vehicle?.rego)} />
        ) : (
          <UserStatusBadge user={user} />
        )}
      </Row>
      <Row>
        <Avatar name={user.name} tone="accent" />
        <Column grow gap="xxs">
          <Text variant="subtitle">{user.name}</Text>
          <Text color="muted">{user.email}</Text>
        </Column>
      </Row>
    </Card>
  );
}
