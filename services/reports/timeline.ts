import { JOB_STEP_LABELS } from '@/constants/jobLabels';
import { findStep } from '@/server/src/domain/jobSteps';
import { findOverloads, formatKg, formatOverload } from '@/server/src/domain/mass';
import { formatMeasurement } from '@/server/src/domain/quantities';
import type {
  ChecklistResult,
  Correction,
  Job,
  JobStep,
  JobTimeline,
  MassRecord,
} from '@/services/api/generated/api.schemas';
import { describeCorrection } from '@/utils/correctionFormat';
import { joinDetails } from '@/utils/textFormat';
import type { TimelineContext, TimelineEntry } from './timelineEntry';
import { listVersionEntries } from './versionEntries';

/** Shows the values as they were captured, before any correction. */
function buildStepEntry(job: Job, step: JobStep): TimelineEntry {
  const { icon, record } = JOB_STEP_LABELS[step.kind];
  const isRepeat = findStep(job.steps, step.kind) !== step;
  const captures = [
    ...step.quantities.map((line) => `${formatMeasurement(line)} ${line.product}`),
    ...step.proofs.map(({ docketNo }) => docketNo && `docket ${docketNo}`),
  ];
  return {
    id: step.id,
    at: step.occurredAt,
    authorId: step.driverId,
    icon,
    tone: step.kind === 'complete' && !isRepeat ? 'success' : 'primary',
    title: record,
    details: [joinDetails(...captures), isRepeat ? 'Repeated step, not counted in reports' : null],
  };
}

function buildChecklistEntry(checklist: ChecklistResult): TimelineEntry {
  const failedAnswers = checklist.answers.filter((answer) => !answer.passed);
  return {
    id: checklist.id,
    at: checklist.completedAt,
    authorId: checklist.driverId,
    icon: 'clipboard-outline',
    tone: checklist.result === 'passed' ? 'primary' : 'danger',
    title: `${checklist.name} ${checklist.result}`,
    details: failedAnswers.map((answer) => `Failed: ${answer.prompt}`),
  };
}

function buildMassEntry(record: MassRecord): TimelineEntry {
  return {
    id: record.id,
    at: record.recordedAt,
    authorId: record.driverId,
    icon: 'speedometer-outline',
    tone: record.overLimit ? 'danger' : 'primary',
    title: `Weighed at ${formatKg(record.grossKg)}`,
    details: findOverloads(record, record.limits).map(formatOverload),
  };
}

function buildCorrectionEntry(job: Job, correction: Correction): TimelineEntry {
  return {
    id: correction.id,
    at: correction.createdAt,
    authorId: correction.authorId,
    icon: 'pencil-outline',
    tone: 'warning',
    title: 'Corrected',
    details: [describeCorrection(job, correction), `Reason: ${correction.reason}`],
  };
}

/** Oldest first. Without `history`, which only the server has, edits and checklists are absent. */
export function buildTimeline(
  job: Job,
  history: JobTimeline | undefined,
  context: TimelineContext,
): TimelineEntry[] {
  return [
    ...listVersionEntries(job, history?.versions ?? [], context),
    ...(history?.checklistResults ?? []).map(buildChecklistEntry),
    ...job.massRecords.map(buildMassEntry),
    ...job.steps.map((step) => buildStepEntry(job, step)),
    ...job.corrections.map((correction) => buildCorrectionEntry(job, correction)),
  ].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}
