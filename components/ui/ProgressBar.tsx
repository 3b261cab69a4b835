import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 1. */
  ratio: number;
  color?: ColorName;
}

export function ProgressBar({ label, ratio, color = 'success' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.neutralFill }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: sizes.progressBar, borderRadius: radius.pill } });
