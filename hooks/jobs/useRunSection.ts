import { useState } from 'react';
import type { Run } from '@/server/src/domain/runs';
import type { Job } from '@/services/api/generated/api.schemas';

/** Keeps the run's actions, which follow the list, within a short scroll. */
const COLLAPSED_JOB_COUNT = 10;

interface Section {
  title: string;
  jobs: Job[];
}

export interface RunSectionState {
  /** Undefined when the run has no job besides the current one. */
  section: Section | undefined;
  otherSection: Section | undefined;
  visibleJobs: Job[];
  /** The jobs that show only while expanded. */
  overflowCount: number;
  isExpanded: boolean;
  toggleSection: () => void;
  toggleExpanded: () => void;
}

/** The jobs listed under the current one: those up next, or the completed ones, latest first. */
export function useRunSection(run: Run<Job>): RunSectionState {
  const [prefersCompleted, setPrefersCompleted] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const sections = [
    { title: 'Up next', jobs: run.unfinishedJobs.filter((job) => job !== run.currentJob) },
    { title: 'Completed', jobs: [...run.completedJobs].reverse() },
  ].filter(({ jobs }) => jobs.length > 0);
  const [section, otherSection] = prefersCompleted ? sections.reverse() : sections;
  const jobs = section?.jobs ?? [];

  return {
    section,
    otherSection,
    visibleJobs: isExpanded ? jobs : jobs.slice(0, COLLAPSED_JOB_COUNT),
    overflowCount: Math.max(0, jobs.length - COLLAPSED_JOB_COUNT),
    isExpanded,
    toggleSection: () => setPrefersCompleted(!prefersCompleted),
    toggleExpanded: () => setIsExpanded(!isExpanded),
  };
}
