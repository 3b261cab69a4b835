import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useRecord } from '@/hooks/sync/useRecords';
import { createStylesHook } from '@/hooks/useTheme';
import { isIncomingMessage } from '@/server/src/domain/messages';
import type { Message } from '@/services/api/generated/api.schemas';
import { speakText } from '@/services/session/voice';
import { joinDetails } from '@/utils/textFormat';
import { showToast } from '@/utils/toast';
import { MessageState } from './MessageState';

interface MessageBubbleProps {
  message: Message;
  timeText: string;
}

export function MessageBubble({ message, timeText }: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const session = useSession();
  const { voiceOn } = useCurrentUser();
  const sender = useRecord('users', message.senderId);
  const isIncoming = isIncomingMessage(message, session.userId);
  // Allocators share a thread, so each is named to everyone but themselves.
  const showsSender = ![session.userId, message.threadDriverId].includes(message.senderId);

  function playMessage(): void {
    if (!voiceOn) showToast('info', 'Read aloud is off', 'Turn it on at the top of Messages.');
    session.services.speech.stop();
    speakText(session, message.body);
  }

  return (
    <Column gap="xxs" align={isIncoming ? 'flex-start' : 'flex-end'}>
      <Row gap="none" style={[styles.line, !isIncoming && styles.outgoingLine]}>
        <View style={[styles.bubble, isIncoming ? styles.incoming : styles.outgoing]}>
          <Text selectable variant="bodyLarge" color={isIncoming ? 'text' : 'onPrimary'}>
            {message.body}
          </Text>
        </View>
        <IconButton
          icon="play-circle-outline"
          label={`Play message from ${timeText}`}
          onPress={playMessage}
        />
      </Row>
      <Row wrap gap="sm">
        <Text variant="small" color="muted">
          {joinDetails(showsSender && sender?.name, timeText)}
        </Text>
        {!isIncoming && <MessageState message={message} />}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    line: { alignSelf: 'stretch' },
    outgoingLine: { flexDirection: 'row-reverse' },
    bubble: { flexShrink: 1, padding: spacing.md, borderRadius: radius.sheet },
    incoming: { borderBottomLeftRadius: spacing.xxs, backgroundColor: colors.neutralFill },
    outgoing: { borderBottomRightRadius: spacing.xxs, backgroundColor: colors.primary },
  }),
);
