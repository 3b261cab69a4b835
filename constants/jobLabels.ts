import type { JobStatus, JobStop } from '@/server/src/domain/jobs';
import type { JobStepKind } from '@/server/src/domain/jobSteps';
import type { ProofKind } from '@/server/src/domain/proofs';
import { UNITS, type Unit } from '@/server/src/domain/quantities';
import type { IconName } from './icons';
import type { Tone } from './theme';

export const JOB_STATUS_BADGES: Record<JobStatus, { label: string; tone: Tone }> = {
  planned: { label: 'Planned', tone: 'neutral' },
  enroute_pickup: { label: 'To pickup', tone: 'info' },
  at_pickup: { label: 'At pickup', tone: 'warning' },
  loaded: { label: 'Loaded', tone: 'warning' },
  enroute_drop: { label: 'To drop', tone: 'info' },
  at_drop: { label: 'At drop', tone: 'warning' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

/** `action` is on the button that leads to the step; `record` names the step once it is done. */
export const JOB_STEP_LABELS: Record<
  JobStepKind,
  { action: string; record: string; icon: IconName }
> = {
  start: { action: 'Start job', record: 'Started', icon: 'play' },
  arrive_pickup: { action: 'Arrive', record: 'Arrived at pickup', icon: 'location' },
  load: { action: 'Load', record: 'Loaded', icon: 'arrow-up-circle-outline' },
  depart: { action: 'Depart', record: 'Departed', icon: 'arrow-forward-circle-outline' },
  arrive_drop: { action: 'Arrive', record: 'Arrived at drop', icon: 'location' },
  complete: { action: 'Unload', record: 'Delivered', icon: 'arrow-down-circle-outline' },
};

export const JOB_STOP_LABELS: Record<JobStop, string> = { pickup: 'Pickup', drop: 'Drop' };

export const PROOF_LABELS: Record<ProofKind, string> = {
  docket: 'Weighbridge docket',
  pop: 'Proof of pickup',
  pod: 'Proof of delivery',
};

export const SIGNER_LABELS = { pop: 'Loaded by', pod: 'Received by' };

export const UNIT_LABELS: Record<Unit, string> = {
  t: 'Tonnes',
  kg: 'Kilograms',
  m3: 'Cubic metres',
  l: 'Litres',
  pallet: 'Pallets',
  each: 'Each',
};

export const UNIT_OPTIONS = UNITS.map((unit) => ({ id: unit, title: UNIT_LABELS[unit] }));
