import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useDayRun } from '@/hooks/board/useDayRun';
import { openNewJob } from '@/utils/runNavigation';
import { MoveJobsSheet } from './MoveJobsSheet';
import { RunFooter } from './RunFooter';
import { RunList } from './RunList';

function renderEmptyState(driverId: string | null, completedCount: number): ReactElement {
  if (!driverId) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title="Every job has a driver"
        message="Jobs without a driver wait here."
      />
    );
  }
  const message = 'Add a job, or move one here from another run.';
  return completedCount > 0 ? (
    <EmptyState icon="checkmark-done" tone="success" title="This run is done" message={message} />
  ) : (
    <EmptyState icon="list-outline" title="No jobs on this run" message={message} />
  );
}

interface RunScreenProps {
  header: ReactNode;
  /** Null shows the unassigned jobs. */
  driverId: string | null;
  date: string;
}

export function RunScreen({ header, driverId, date }: RunScreenProps): ReactNode {
  const { run, shift } = useDayRun(driverId, date);
  const [isMovingJobs, setIsMovingJobs] = useState(false);

  const footer = (
    <Row>
      {run.unfinishedJobs.length > 0 && (
        <Button
          flex={1}
          variant="outline"
          icon="swap-horizontal"
          label={driverId ? 'Move jobs' : 'Assign jobs'}
          onPress={() => setIsMovingJobs(true)}
        />
      )}
      <Button flex={1} icon="add" label="Add job" onPress={() => openNewJob(driverId, date)} />
    </Row>
  );

  return (
    <Screen scrollable={false} header={header} footer={footer}>
      <View style={styles.banner}>
        <SyncBanner />
      </View>
      <RunList
        run={run}
        driverId={driverId}
        date={date}
        emptyState={renderEmptyState(driverId, run.completedJobs.length)}
        footer={<RunFooter completedJobs={run.completedJobs} shift={shift} />}
      />
      {isMovingJobs && (
        <MoveJobsSheet jobs={run.unfinishedJobs} onClose={() => setIsMovingJobs(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
