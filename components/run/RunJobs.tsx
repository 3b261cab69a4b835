import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Run } from '@/server/src/domain/runs';
import type { Job } from '@/services/api/generated/api.schemas';
import { CurrentJobCard } from './CurrentJobCard';
import { RunJobCard } from './RunJobCard';

export function RunJobs({
  run: { currentJob, unfinishedJobs, completedJobs },
}: {
  run: Run<Job>;
}): ReactNode {
  const [prefersCompleted, setPrefersCompleted] = useState(false);
  const allJobs = [...completedJobs, ...unfinishedJobs];
  if (allJobs.length === 0) {
    return (
      <EmptyState
        icon="list-outline"
        title="No jobs on your run"
        message="Jobs appear here as soon as your allocator plans them."
      />
    );
  }

  const sections = [
    { title: 'Up next', jobs: unfinishedJobs.filter((job) => job !== currentJob) },
    { title: 'Completed', jobs: completedJobs },
  ].filter(({ jobs }) => jobs.length > 0);
  const [shownSection, otherSection] = prefersCompleted ? sections.reverse() : sections;

  return (
    <>
      {currentJob ? (
        <CurrentJobCard job={currentJob} position={allJobs.indexOf(currentJob) + 1} />
      ) : (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Your run is done"
          message="Any new job will appear here."
        />
      )}
      {shownSection && (
        <Row>
          <Text grow role="heading" variant="section">
            {shownSection.title}
          </Text>
          {otherSection && (
            <Button
              size="compact"
              variant="text"
              label={`${otherSection.title} (${otherSection.jobs.length})`}
              onPress={() => setPrefersCompleted(!prefersCompleted)}
            />
          )}
        </Row>
      )}
      {shownSection?.jobs.map((job) => (
        <RunJobCard key={job.id} job={job} position={allJobs.indexOf(job) + 1} />
      ))}
    </>
  );
}
