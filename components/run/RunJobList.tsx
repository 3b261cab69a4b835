import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Run } from '@/server/src/domain/runs';
import type { Job } from '@/services/api/generated/api.schemas';
import { RunJobCard } from './RunJobCard';

/** Keeps the run's actions, which follow the list, within a short scroll. */
const COLLAPSED_JOB_COUNT = 10;

/** Completed jobs are counted first. */
export function getSequenceNumber(run: Run<Job>, job: Job): number {
  return [...run.completedJobs, ...run.unfinishedJobs].indexOf(job) + 1;
}

/** The jobs after the current one, or the completed jobs, latest first. */
export function RunJobList({ run }: { run: Run<Job> }): ReactNode {
  const [prefersCompleted, setPrefersCompleted] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const sections = [
    { title: 'Up next', jobs: run.unfinishedJobs.filter((job) => job !== run.currentJob) },
    { title: 'Completed', jobs: [...run.completedJobs].reverse() },
  ].filter(({ jobs }) => jobs.length > 0);
  const [section, otherSection] = prefersCompleted ? sections.reverse() : sections;
  if (!section) return null;

  const visibleJobs = isExpanded ? section.jobs : section.jobs.slice(0, COLLAPSED_JOB_COUNT);
  const overflowCount = section.jobs.length - COLLAPSED_JOB_COUNT;

  return (
    <>
      <Row>
        <Text grow role="heading" variant="section">
          {section.title}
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
      {visibleJobs.map((job) => (
        <RunJobCard key={job.id} job={job} sequenceNumber={getSequenceNumber(run, job)} />
      ))}
      {overflowCount > 0 && (
        <Button
          size="compact"
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? 'Show fewer' : `Show ${overflowCount} more`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
