/** The values of the Load and Unload forms, and their conversion to and from a step. */

import { getStopQuantities, summariseLoadLines } from '@/server/src/domain/captures';
import type { ChecklistSubmission } from '@/server/src/domain/checklists';
import type { JobStop } from '@/server/src/domain/jobs';
import { getStepStop } from '@/server/src/domain/jobSteps';
import { parseTypedNumber } from '@/server/src/domain/numberParsing';
import {
  findInvalidProofFields,
  normaliseDocketNo,
  type ProofContent,
  type ProofKind,
} from '@/server/src/domain/proofs';
import {
  calculateVariance,
  type Measurement,
  type Unit,
  type Variance,
} from '@/server/src/domain/quantities';
import { getRequiredLineIds, getRequiredProofKinds } from '@/server/src/domain/stepRequirements';
import type { ChecklistTemplate, Job, JobStepInput } from '@/services/api/generated/api.schemas';
import type { OutboxPayloads } from '@/services/sync/operations';
import { generateId } from '@/utils/ids';

export interface LineValues {
  loadLineId: string;
  product: string;
  /** The planned quantity at the pickup; the loaded quantity at the drop. */
  expected: Measurement | null;
  quantity: string;
  unit: Unit;
  varianceReason: string;
}

export interface ProofValues extends ProofContent {
  signerName: string;
  docketNo: string;
}

export interface CaptureForm {
  /** Fixed when the form is first opened, so that submitting it twice queues one step. */
  stepId: string;
  jobId: string;
  stop: JobStop;
  lines: LineValues[];
  proofs: ProofValues[];
  checklists: { templateId: string; submission: ChecklistSubmission | null }[];
}

export interface StepCaptures extends Pick<JobStepInput, 'quantities' | 'checklists'> {
  stepId: string;
  proofs: ProofContent[];
}

interface CaptureFormSources {
  job: Job;
  stop: JobStop;
  requiredTemplates: ChecklistTemplate[];
  lastSignerName: string;
  draft: CaptureForm | undefined;
}

function buildLines({ job, stop, draft }: CaptureFormSources): LineValues[] {
  const lineIds = getRequiredLineIds({
    stop,
    plan: job,
    pickups: getStopQuantities(job, 'pickup'),
  });
  return summariseLoadLines(job)
    .filter((line) => lineIds.includes(line.id))
    .map(({ id, product, planned, pickup }) => {
      const loaded = stop === 'drop' ? pickup : null;
      return {
        quantity: loaded ? String(loaded.quantity) : '',
        unit: (loaded ?? planned)?.unit ?? 't',
        varianceReason: '',
        ...draft?.lines.find((line) => line.loadLineId === id),
        loadLineId: id,
        product,
        expected: stop === 'pickup' ? planned : loaded,
      };
    });
}

function buildProofs({ job, stop, draft, lastSignerName }: CaptureFormSources): ProofValues[] {
  const requiredKinds = getRequiredProofKinds(job.requires, stop);
  const draftProofs = draft?.proofs ?? [];
  const buildEmptyProof = (kind: ProofKind): ProofValues => ({
    kind,
    photoUrls: [],
    docketNo: '',
    signerName: lastSignerName,
    signatureUrl: null,
    noSignerAvailable: false,
  });
  return [
    ...requiredKinds.map(
      (kind) => draftProofs.find((proof) => proof.kind === kind) ?? buildEmptyProof(kind),
    ),
    // A finished proof is kept even if the allocator has since dropped the requirement.
    ...draftProofs.filter(
      (proof) => !requiredKinds.includes(proof.kind) && findInvalidProofFields(proof).length === 0,
    ),
  ];
}

/** Builds the form for the job as it stands now, filled from the driver's draft. */
export function buildCaptureForm(sources: CaptureFormSources): CaptureForm {
  const { job, stop, draft, requiredTemplates } = sources;
  return {
    stepId: draft?.stepId ?? generateId(),
    jobId: job.id,
    stop,
    lines: buildLines(sources),
    proofs: buildProofs(sources),
    checklists: requiredTemplates.map(
      ({ id }) =>
        draft?.checklists.find(({ templateId }) => templateId === id) ?? {
          templateId: id,
          submission: null,
        },
    ),
  };
}

/** Returns null until the typed quantity is a valid number. */
export function parseLineMeasurement({ quantity, unit }: LineValues): Measurement | null {
  const result = parseTypedNumber(quantity, unit);
  return result.error ? null : { quantity: result.value, unit };
}

export function calculateLineVariance(line: LineValues, stop: JobStop): Variance | null {
  const measurement = parseLineMeasurement(line);
  return stop === 'drop' && line.expected && measurement
    ? calculateVariance(line.expected, measurement)
    : null;
}

function convertProof(proof: ProofValues): ProofContent {
  const isDocket = proof.kind === 'docket';
  const isSigned = !isDocket && !proof.noSignerAvailable;
  return {
    ...proof,
    docketNo: isDocket ? normaliseDocketNo(proof.docketNo) : null,
    signerName: isSigned ? proof.signerName.trim() : null,
    signatureUrl: isSigned ? proof.signatureUrl : null,
  };
}

export function convertFormToCaptures({
  stepId,
  stop,
  lines,
  proofs,
  checklists,
}: CaptureForm): StepCaptures {
  return {
    stepId,
    quantities: lines.flatMap((line) => {
      const measurement = parseLineMeasurement(line);
      const varianceReason = calculateLineVariance(line, stop)?.needsReason
        ? line.varianceReason.trim()
        : null;
      return measurement
        ? { ...measurement, loadLineId: line.loadLineId, product: line.product, varianceReason }
        : [];
    }),
    proofs: proofs.map(convertProof),
    checklists: checklists.flatMap(({ submission }) => submission ?? []),
  };
}

/** Turns a refused step back into a draft, so that the driver can fix it. */
export function convertStepToForm({ id, jobId, step }: OutboxPayloads['jobStep']): CaptureForm {
  return {
    stepId: id,
    jobId,
    stop: getStepStop(step.kind),
    lines: step.quantities.map((line) => ({
      ...line,
      expected: null,
      quantity: String(line.quantity),
      varianceReason: line.varianceReason ?? '',
    })),
    proofs: step.proofs.map((proof) => ({
      ...proof,
      signerName: proof.signerName ?? '',
      docketNo: proof.docketNo ?? '',
    })),
    checklists: step.checklists.map((submission) => ({
      templateId: submission.templateId,
      submission,
    })),
  };
}
