export const PROBLEM_REASONS = [
  'breakdown',
  'accident',
  'site_closed',
  'load_refused',
  'running_late',
  'other',
] as const;
type ProblemReason = (typeof PROBLEM_REASONS)[number];

/** `label` is what the driver chooses, and opens the alert that the allocator reads. */
export const PROBLEM_DEFINITIONS: Record<ProblemReason, { label: string; isUrgent: boolean }> = {
  breakdown: { label: 'Breakdown', isUrgent: true },
  accident: { label: 'Accident or spill', isUrgent: true },
  site_closed: { label: 'Site closed', isUrgent: true },
  load_refused: { label: 'Load refused', isUrgent: true },
  running_late: { label: 'Running late', isUrgent: false },
  other: { label: 'Something else', isUrgent: false },
};

interface Problem {
  reason: ProblemReason;
  note: string;
}

export function isProblemNoteRequired(reason: ProblemReason | null): boolean {
  return reason === 'other';
}

export function hasRequiredProblemNote({ reason, note }: Problem): boolean {
  return note !== '' || !isProblemNoteRequired(reason);
}

/** Example: "Breakdown: Flat tyre on the dog". */
export function describeProblem({ reason, note }: Problem): string {
  if (reason === 'other') return note;
  const { label } = PROBLEM_DEFINITIONS[reason];
  return note ? `${label}: ${note}` : label;
}
