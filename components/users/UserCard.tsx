import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { User } from '@/services/api/generated/api.schemas';
import { joinDetails } from '@/utils/textFormat';
import { formatRole } from '@/utils/userFormat';
import { UserStatusBadge } from './UserStatusBadge';

export function UserCard({ user, onPress }: { user: User; onPress: () => void }): ReactNode {
  return (
    <Card padding="md" onPress={onPress}>
      <Row>
        <Avatar name={user.name} tone={user.archivedAt ? 'neutral' : 'primary'} />
        <Column grow gap="xxs">
          <Text variant="item" numberOfLines={2}>
            {user.name}
          </Text>
          <Text color="muted" numberOfLines={1}>
            {joinDetails(formatRole(user), user.email)}
          </Text>
        </Column>
        <UserStatusBadge user={user} />
        <Icon name="chevron-forward" color="muted" />
      </Row>
    </Card>
  );
}
