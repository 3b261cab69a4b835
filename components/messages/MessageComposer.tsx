import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { z } from 'zod';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { borderWidths, radius, sizes, spacing, textStyles } from '@/constants/theme';
import { useSession } from '@/hooks/session/useSession';
import { useDraftAutosave } from '@/hooks/useDraft';
import { useSaveAction } from '@/hooks/useSaveAction';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { MAX_MESSAGE_LENGTH } from '@/server/src/domain/limits';
import { generateId } from '@/utils/ids';
import { formatNumber } from '@/utils/textFormat';
import { QuickReplies } from './QuickReplies';

const MAX_LENGTH_TEXT = formatNumber(MAX_MESSAGE_LENGTH);
const MIN_COUNTED_LENGTH = MAX_MESSAGE_LENGTH - 100;
const MAX_VISIBLE_LINES = 5;

// The input has no maxLength, which would cut a pasted text short without saying so.
const messageSchema = z.object({
  body: z
    .string()
    .trim()
    .min(1, 'Type a message first')
    .max(MAX_MESSAGE_LENGTH, `Keep it to ${MAX_LENGTH_TEXT} characters, or send it in two parts`),
});

interface MessageComposerProps {
  driverId: string;
  onSent: () => void;
}

export function MessageComposer({ driverId, onSent }: MessageComposerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { drafts, outbox, services } = useSession();
  const draftKey = `message.${driverId}`;
  const form = useForm({
    defaultValues: drafts.read<{ body: string }>(draftKey) ?? { body: '' },
    resolver: zodResolver(messageSchema),
  });
  useDraftAutosave(draftKey, form);
  const {
    field: { ref, value: text, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'body' });

  async function queueMessage(body: string): Promise<void> {
    const sentAt = services.clock.now().toISOString();
    await outbox.enqueue('message', { id: generateId(), threadDriverId: driverId, body, sentAt });
    onSent();
  }
  const sendQuickReply = useSaveAction(queueMessage);
  const sendTypedMessage = useSaveAction(async () => {
    if (!(await form.trigger('body', { shouldFocus: true }))) return;
    await queueMessage(form.getValues('body').trim());
    form.reset({ body: '' });
    await drafts.remove(draftKey);
  });

  function changeText(newText: string): void {
    form.clearErrors();
    onChange(newText);
  }

  return (
    <Column gap="sm" style={styles.composer}>
      {text === '' && <QuickReplies onSend={sendQuickReply} />}
      <Column gap="xs" style={styles.field}>
        <FieldError message={fieldState.error?.message} />
        <Row gap="sm">
          <TextInput
            ref={ref}
            multiline
            aria-label="Message"
            placeholder="Type a message"
            placeholderTextColor={colors.muted}
            value={text}
            onChangeText={changeText}
            style={[styles.input, fieldState.invalid && styles.invalid]}
          />
          <Touchable aria-label="Send" onPress={() => sendTypedMessage()} style={styles.sendButton}>
            <Icon name="send" color="onPrimary" />
          </Touchable>
        </Row>
        {text.length >= MIN_COUNTED_LENGTH && (
          <Text variant="caption" color={text.length > MAX_MESSAGE_LENGTH ? 'dangerText' : 'muted'}>
            {formatNumber(text.length)} of {MAX_LENGTH_TEXT} characters
          </Text>
        )}
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    composer: {
      paddingVertical: spacing.sm,
      borderTopWidth: borderWidths.regular,
      borderColor: colors.border,
    },
    field: { paddingHorizontal: spacing.lg },
    input: {
      flex: 1,
      minHeight: sizes.touchTarget,
      maxHeight: MAX_VISIBLE_LINES * textStyles.bodyLarge.lineHeight,
      padding: spacing.md,
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderColor: colors.controlBorder,
      backgroundColor: colors.card,
      fontSize: textStyles.bodyLarge.fontSize,
      color: colors.text,
    },
    invalid: { borderColor: colors.danger },
    sendButton: {
      alignItems: 'center',
      justifyContent: 'center',
      alignSelf: 'stretch',
      width: sizes.mainAction,
      borderRadius: radius.control,
      backgroundColor: colors.primary,
    },
  }),
);
