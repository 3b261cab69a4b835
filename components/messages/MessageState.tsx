import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useUnsyncedItems } from '@/hooks/sync/useSyncStatus';
import type { Message } from '@/services/api/generated/api.schemas';

function describeState(message: Message): { label: string; icon: IconName; color: ColorName } {
  if (message.readAt) return { label: 'Read', icon: 'checkmark-done', color: 'successText' };
  if (message.receivedAt) return { label: 'Sent', icon: 'checkmark', color: 'muted' };
  return { label: 'Waiting to send', icon: 'time-outline', color: 'warningText' };
}

/** How far an outgoing message has got. A refused one links to its reason, Retry and Discard. */
export function MessageState({ message }: { message: Message }): ReactNode {
  const hasFailed = useUnsyncedItems().some((item) => item.id === message.id && item.failure);
  if (hasFailed) {
    return (
      <Button
        size="compact"
        variant="dangerText"
        icon="alert-circle"
        label="Not sent. See why"
        onPress={() => router.push('/sync')}
      />
    );
  }
  const { label, icon, color } = describeState(message);
  return (
    <Row gap="xxs">
      <Icon name={icon} size="sm" color={color} />
      <Text variant="small" color={color}>
        {label}
      </Text>
    </Row>
  );
}
