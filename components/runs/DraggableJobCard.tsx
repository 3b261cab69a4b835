import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '@/components/ui/Icon';
import { Tile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { borderWidths, radius, sizes, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { Job } from '@/services/api/generated/api.schemas';
import { RunJobSummary } from './RunJobSummary';

/** A way to reorder a job without dragging. */
export interface MoveAction {
  name: string;
  label: string;
  icon: IconName;
  perform: () => void;
}

interface DraggableJobCardProps {
  job: Job;
  /** The job's number on the run, from 1. */
  position: number;
  moveActions: MoveAction[];
  onPress: () => void;
}

export function DraggableJobCard({
  job,
  position,
  moveActions,
  onPress,
}: DraggableJobCardProps): ReactNode {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();

  return (
    <View style={[styles.card, isDragged && styles.dragged]}>
      <Touchable
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ name }) => name === nativeEvent.actionName)?.perform()
        }
        onPress={() => onPress()}
        onLongPress={() => startDrag()}
        style={styles.content}
      >
        <Tile text={String(position)} />
        <RunJobSummary job={job} />
      </Touchable>
      {/* Screen readers use the row's accessibility actions instead of the handle. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="drag-handle"
        onPressIn={() => startDrag()}
        style={styles.handle}
      >
        <Icon name="reorder-three" size="lg" color="muted" />
      </Pressable>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      // A margin instead of a separator, so that the last row is as tall as the others when dragged.
      marginBottom: spacing.md,
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    dragged: {
      borderColor: colors.primaryText,
      boxShadow: `0 0 0 ${borderWidths.regular}px ${colors.primaryText}, 0 ${spacing.sm}px ${spacing.lg}px ${colors.pressed}`,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      paddingRight: spacing.none,
      borderRadius: radius.control,
    },
    handle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  }),
);
