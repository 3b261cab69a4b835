import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { Row } from './Layout';

const MAX_SEPARATED_SEGMENTS = 30;

interface SegmentedProgressProps {
  label: string;
  segmentCount: number;
  completedCount: number;
  /** Highlights the segment after the completed ones. */
  hasCurrent?: boolean;
}

export function SegmentedProgress({
  label,
  segmentCount,
  completedCount,
  hasCurrent = true,
}: SegmentedProgressProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={completedCount}
      gap={segmentCount > MAX_SEPARATED_SEGMENTS ? 'none' : 'xs'}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < completedCount && styles.completed,
            index === completedCount && hasCurrent && styles.current,
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    segment: {
      flex: 1,
      height: sizes.progressBar,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    completed: { backgroundColor: colors.success },
    current: { backgroundColor: colors.primaryText },
  }),
);
