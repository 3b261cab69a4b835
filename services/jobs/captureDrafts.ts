import type { JobStop } from '@/server/src/domain/jobs';
import { CAPTURE_STEP_KINDS, getStepStop, type JobStepKind } from '@/server/src/domain/jobSteps';
import type { CaptureForm } from './captureForm';

const KEY_PREFIX = 'capture.';

export function buildCaptureDraftKey(jobId: string, stop: JobStop): string {
  return `${KEY_PREFIX}${jobId}.${stop}`;
}

export function listCaptureDrafts(draftsByKey: Record<string, unknown>): CaptureForm[] {
  return Object.entries(draftsByKey)
    .filter(([key]) => key.startsWith(KEY_PREFIX))
    .map(([, draft]) => draft as CaptureForm);
}

export function buildCaptureHref(jobId: string, stop: JobStop): string {
  return `/driver/jobs/${jobId}/${stop === 'pickup' ? 'load' : 'unload'}`;
}

/** Returns null for a step that has no form. */
export function findStepFormHref(jobId: string, kind: JobStepKind): string | null {
  const stop = getStepStop(kind);
  return kind === CAPTURE_STEP_KINDS[stop] ? buildCaptureHref(jobId, stop) : null;
}
