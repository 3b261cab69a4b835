import { memo, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Thread } from '@/hooks/messages/useThreads';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useRecord } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import type { Message } from '@/services/api/generated/api.schemas';
import { formatDay, formatTime, getLocalDate } from '@/utils/dateFormat';
import { openThread } from '@/utils/runNavigation';

function formatTimeOrDay(instant: string, timeZone: string, today: string): string {
  const date = getLocalDate(instant, timeZone);
  return date === today ? formatTime(instant, timeZone) : formatDay(date, today);
}

function formatPreview(message: Message, senderName: string | undefined): string {
  const isFromDriver = message.senderId === message.threadDriverId;
  return isFromDriver || !senderName ? message.body : `${senderName}: ${message.body}`;
}

/** Takes the fields of a thread as props, so that a new message re-renders only its own row. */
export const ThreadCard = memo(function ThreadCard({
  driver,
  latestMessage,
  unreadCount,
}: Thread): ReactNode {
  const { userId } = useSession();
  const timeZone = useTimeZone();
  const today = useToday();
  const sender = useRecord('users', latestMessage?.senderId);
  const senderName = sender?.id === userId ? 'You' : sender?.name;
  const hasUnread = unreadCount > 0;

  return (
    <Card padding="md" onPress={() => openThread(driver.id)}>
      <Row>
        <Avatar name={driver.name} />
        <Column grow gap="xxs">
          <Row gap="sm">
            <Text grow variant="item" numberOfLines={1}>
              {driver.name}
            </Text>
            {latestMessage && (
              <Text variant="caption" color="muted">
                {formatTimeOrDay(latestMessage.sentAt, timeZone, today)}
              </Text>
            )}
          </Row>
          <Row gap="sm">
            <Text
              grow
              variant={hasUnread ? 'label' : 'body'}
              color={hasUnread ? 'text' : 'muted'}
              numberOfLines={2}
            >
              {latestMessage ? formatPreview(latestMessage, senderName) : 'No messages this week'}
            </Text>
            {hasUnread && <Badge tone="accent" label={`${unreadCount} new`} />}
            {latestMessage?.receivedAt === null && <Badge tone="warning" label="Not sent yet" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
