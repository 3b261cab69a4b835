import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/session/useAccount';
import { createStylesHook } from '@/hooks/useTheme';

const QUICK_REPLIES = {
  driver: ['OK', 'On my way', 'Running late', 'In the queue', 'Call me'],
  allocator: ['OK', 'Thanks', "What's your ETA?", 'Call me when you stop'],
};

/** Short messages that are sent with one tap. */
export function QuickReplies({ onSend }: { onSend: (body: string) => void }): ReactNode {
  const styles = useStyles();
  const { role } = useCurrentUser();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {QUICK_REPLIES[role].map((body) => (
        <Touchable
          key={body}
          aria-label={`Send: ${body}`}
          onPress={() => onSend(body)}
          style={styles.reply}
        >
          <Text variant="label" color="primaryText">
            {body}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    reply: {
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryFill,
    },
  }),
);
