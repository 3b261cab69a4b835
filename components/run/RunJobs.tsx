import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StartShiftButton } from '@/components/shifts/StartShiftButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { spacing } from '@/constants/theme';
import { useRunSection } from '@/hooks/jobs/useRunSection';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import type { Run } from '@/server/src/domain/runs';
import type { Job } from '@/services/api/generated/api.schemas';
import { CurrentJobCard } from './CurrentJobCard';
import { RunActions } from './RunActions';
import { RunJobCard } from './RunJobCard';
import { RunSectionHeading, ShowMoreButton } from './RunSectionControls';

function NoCurrentJob({ hasCompletedJobs }: { hasCompletedJobs: boolean }): ReactNode {
  const shift = useActiveShift();
  return (
    <>
      {hasCompletedJobs ? (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Your run is done"
          message="Any new job will appear here."
        />
      ) : (
        <EmptyState
          icon="list-outline"
          title="No jobs on your run"
          message="Jobs appear here as soon as your allocator plans them."
        />
      )}
      {!shift && <StartShiftButton />}
    </>
  );
}

/** The actions follow the jobs that remain, so completed jobs never push them out of view. */
export function RunJobs({ run, banners }: { run: Run<Job>; banners: ReactNode }): ReactNode {
  const { currentJob, unfinishedJobs, completedJobs } = run;
  const sectionState = useRunSection(run);
  const hasNextJobs = unfinishedJobs.length > 1;
  const numberedJobs = [...completedJobs, ...unfinishedJobs];
  const getSequenceNumber = (job: Job): number => numberedJobs.indexOf(job) + 1;

  return (
    <List
      data={sectionState.visibleJobs}
      renderItem={({ item }) => <RunJobCard job={item} sequenceNumber={getSequenceNumber(item)} />}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={currentJob ? undefined : styles.fill}
      ListHeaderComponent={
        <Column style={[styles.fill, styles.header]}>
          {banners}
          {currentJob ? (
            <CurrentJobCard job={currentJob} sequenceNumber={getSequenceNumber(currentJob)} />
          ) : (
            <NoCurrentJob hasCompletedJobs={completedJobs.length > 0} />
          )}
          {!hasNextJobs && <RunActions />}
          <RunSectionHeading {...sectionState} />
        </Column>
      }
      ListFooterComponent={
        <Column style={styles.footer}>
          <ShowMoreButton {...sectionState} />
          {hasNextJobs && <RunActions />}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fill: { flexGrow: 1 },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
