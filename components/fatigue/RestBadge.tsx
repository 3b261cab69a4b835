import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes } from '@/constants/theme';
import { useFatigue } from '@/hooks/fatigue/useFatigue';
import { useSession } from '@/hooks/session/useSession';
import { summariseRest } from '@/utils/fatigueFormat';
import { capitaliseFirstLetter } from '@/utils/textFormat';

/** The time left until the next rest, for a tab's header. Opens the Fatigue tab. */
export function RestBadge(): ReactNode {
  const fatigue = useFatigue(useSession().userId);
  const summary = summariseRest(fatigue, fatigue.now);
  if (!summary) return null;
  return (
    <Touchable onPress={() => router.navigate('/driver/fatigue')} style={styles.target}>
      <Badge icon="time-outline" tone={summary.tone} label={capitaliseFirstLetter(summary.text)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, borderRadius: radius.pill },
});
