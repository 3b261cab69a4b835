import { router } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import { useRunReordering } from '@/hooks/board/useRunReordering';
import type { Run } from '@/server/src/domain/runs';
import type { Job } from '@/services/api/generated/api.schemas';
import { DraggableJobCard, type MoveAction } from './DraggableJobCard';
import { JobActionRow } from './JobActionRow';
import { JobActionsSheet } from './JobActionsSheet';

const MOVES = [
  { name: 'moveUp', label: 'Move up', icon: 'arrow-up', indexOffset: -1 },
  { name: 'moveDown', label: 'Move down', icon: 'arrow-down', indexOffset: 1 },
] as const;
const CELL_ANIMATIONS = { opacity: 1 };

interface RunListProps {
  run: Run<Job>;
  driverId: string | null;
  date: string;
  emptyState: ReactElement;
  footer: ReactElement;
}

export function RunList({ run, driverId, date, emptyState, footer }: RunListProps): ReactNode {
  const { listProps, moveJob } = useRunReordering(run.unfinishedJobs, driverId, date);
  // Only a vertical movement drags, which leaves the iOS back swipe working.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-spacing.sm, spacing.sm]), []);
  const [selectedJobId, setSelectedJobId] = useState<string | null>(null);
  const jobs = listProps.data;
  const selectedJob = jobs.find((job) => job.id === selectedJobId);
  const getPosition = (index: number): number => run.completedJobs.length + index + 1;

  function listMoveActions(index: number): MoveAction[] {
    return MOVES.filter(({ indexOffset }) => jobs[index + indexOffset]).map(
      ({ indexOffset, ...action }) => ({
        ...action,
        perform() {
          setSelectedJobId(null);
          moveJob({ from: index, to: index + indexOffset });
          AccessibilityInfo.announceForAccessibility(`Now job ${getPosition(index + indexOffset)}`);
        },
      }),
    );
  }

  function openJob(jobId: string): void {
    setSelectedJobId(null);
    router.push(`/allocator/jobs/${jobId}`);
  }

  const heading = (
    <SectionHeading style={styles.heading}>
      {jobs.length > 1 ? 'To do · drag to reorder' : 'To do'}
    </SectionHeading>
  );

  return (
    <>
      <ReorderableList
        {...listProps}
        shouldUpdateActiveItem
        panGesture={panGesture}
        cellAnimations={CELL_ANIMATIONS}
        contentContainerStyle={styles.content}
        ListHeaderComponent={jobs.length > 0 ? heading : null}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
        renderItem={({ item, index }) => (
          <DraggableJobCard
            job={item}
            position={getPosition(index)}
            moveActions={listMoveActions(index)}
            onPress={() => setSelectedJobId(item.id)}
          />
        )}
      />
      {selectedJob && (
        <JobActionsSheet job={selectedJob} onClose={() => setSelectedJobId(null)}>
          <JobActionRow
            icon="document-text-outline"
            label="Open job"
            onPress={() => openJob(selectedJob.id)}
          />
          {listMoveActions(jobs.indexOf(selectedJob)).map(({ name, icon, label, perform }) => (
            <JobActionRow key={name} icon={icon} label={label} onPress={perform} />
          ))}
        </JobActionsSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  heading: { paddingBottom: spacing.md },
});
