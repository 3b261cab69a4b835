import { memo, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { LoadingState } from '@/components/ui/LoadingState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import { useThreadMessages } from '@/hooks/messages/useThreadMessages';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/useClock';
import { describeError } from '@/services/api/errors';
import type { Message } from '@/services/api/generated/api.schemas';
import { formatDay, formatTime, getLocalDate } from '@/utils/dateFormat';
import { showToast } from '@/utils/toast';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps {
  message: Message;
  previousMessage: Message | undefined;
  today: string;
}

const MessageRow = memo(function MessageRow({
  message,
  previousMessage,
  today,
}: MessageRowProps): ReactNode {
  const timeZone = useTimeZone();
  const date = getLocalDate(message.sentAt, timeZone);
  const startsDay = !previousMessage || getLocalDate(previousMessage.sentAt, timeZone) !== date;
  return (
    <Column style={styles.row}>
      {startsDay && <SectionHeading align="center">{formatDay(date, today)}</SectionHeading>}
      <MessageBubble message={message} timeText={formatTime(message.sentAt, timeZone)} />
    </Column>
  );
});

interface MessageListProps {
  ref: Ref<FlatList<Message>>;
  driverId: string;
  emptyMessage: string;
}

export function MessageList({ ref, driverId, emptyMessage }: MessageListProps): ReactNode {
  const { syncNow } = useSession();
  const today = useToday();
  const { messages, isLoadingOlder, loadOlder } = useThreadMessages(driverId);

  async function showOlderMessages(): Promise<void> {
    const result = await loadOlder?.();
    if (result?.error) showToast('warning', describeError(result.error));
  }

  const emptyState = isLoadingOlder ? (
    <LoadingState error={null} onRetry={syncNow} />
  ) : (
    <FirstSyncState>
      <EmptyState icon="chatbubbles-outline" title="No messages yet" message={emptyMessage} />
    </FirstSyncState>
  );
  const olderButton = loadOlder && (
    <Button
      size="compact"
      variant="text"
      label="Show older messages"
      isBusy={isLoadingOlder}
      onPress={() => void showOlderMessages()}
    />
  );

  // Inversion keeps the newest message above the keyboard.
  return (
    <FlatList
      ref={ref}
      inverted={messages.length > 0}
      data={messages}
      renderItem={({ item, index }) => (
        <MessageRow message={item} previousMessage={messages[index + 1]} today={today} />
      )}
      ListEmptyComponent={emptyState}
      ListFooterComponent={olderButton}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.sm },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { paddingTop: spacing.md },
});
