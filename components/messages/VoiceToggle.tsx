import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/session/useAccount';
import { useUpdateSettings } from '@/hooks/session/useUpdateSettings';
import { useServices } from '@/hooks/useRuntime';
import { useColors } from '@/hooks/useTheme';

/** Switches `voiceOn`, the master switch for all speech. */
export function VoiceToggle(): ReactNode {
  const colors = useColors();
  const { speech } = useServices();
  const { voiceOn } = useCurrentUser();
  const updateSettings = useUpdateSettings();
  const tone = voiceOn ? 'success' : 'neutral';

  function toggleVoice(): void {
    speech.stop();
    updateSettings({ voiceOn: !voiceOn });
  }

  return (
    <Touchable
      role="switch"
      aria-label="Read aloud"
      aria-checked={voiceOn}
      onPress={toggleVoice}
      style={[styles.toggle, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <Icon name={voiceOn ? 'volume-high' : 'volume-mute'} color={`${tone}Text`} />
      <Text variant="label" color={`${tone}Text`}>
        Read aloud {voiceOn ? 'on' : 'off'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
});
