import { getChecklistOutcome, type ChecklistSubmission, type ChecklistType } from './checklists.ts';
import type { JobPlan, JobRequirements, JobStop } from './jobs.ts';
import type { StepQuantity } from './jobSteps.ts';
import { findInvalidProofFields, type ProofContent, type ProofKind } from './proofs.ts';
import { calculateVariance } from './quantities.ts';

interface TemplateReference {
  id: string;
  type: ChecklistType;
  archivedAt: string | null;
}

export interface StopContext {
  stop: JobStop;
  plan: Pick<JobPlan, 'loadLines' | 'requires'>;
  pickups: StepQuantity[];
  templates: TemplateReference[];
}

interface StopCaptures {
  quantities: StepQuantity[];
  proofs: ProofContent[];
  checklists: ChecklistSubmission[];
}

/** In the order that the form asks for them. */
export function getRequiredProofKinds(requires: JobRequirements, stop: JobStop): ProofKind[] {
  const kinds: ProofKind[] = [];
  if (requires.docket && requires.docketStop === stop) kinds.push('docket');
  if (requires.pop && stop === 'pickup') kinds.push('pop');
  if (requires.pod && stop === 'drop') kinds.push('pod');
  return kinds;
}

/** Load restraint is checked after loading; risk is assessed at the drop, where the truck tips. */
export function getRequiredTemplates<Template extends TemplateReference>(
  requires: JobRequirements,
  stop: JobStop,
  templates: Template[],
): Template[] {
  const type: ChecklistType = stop === 'pickup' ? 'load_restraint' : 'risk';
  return templates.filter(
    (template) =>
      requires.checklistTemplateIds.includes(template.id) &&
      template.type === type &&
      template.archivedAt === null,
  );
}

/** The drop confirms what was loaded, even if the planned lines have changed since. */
export function getRequiredLineIds({
  stop,
  plan,
  pickups,
}: Omit<StopContext, 'templates'>): string[] {
  if (!plan.requires.quantities) return [];
  if (stop === 'drop' && pickups.length > 0) return pickups.map((pickup) => pickup.loadLineId);
  return plan.loadLines.map((line) => line.id);
}

function findMissingQuantities(context: StopContext, quantities: StepQuantity[]): string[] {
  return getRequiredLineIds(context).flatMap((lineId) => {
    const captured = quantities.find((line) => line.loadLineId === lineId);
    if (!captured || (context.stop === 'pickup' && captured.quantity <= 0)) {
      return [`quantities.${lineId}.quantity`];
    }
    const pickup = context.pickups.find((line) => line.loadLineId === lineId);
    const variance = context.stop === 'drop' && pickup ? calculateVariance(pickup, captured) : null;
    return variance?.needsReason && !captured.varianceReason
      ? [`quantities.${lineId}.varianceReason`]
      : [];
  });
}

function findMissingProofs({ plan, stop }: StopContext, proofs: ProofContent[]): string[] {
  return getRequiredProofKinds(plan.requires, stop).flatMap((kind) => {
    const proof = proofs.find((candidate) => candidate.kind === kind);
    if (!proof) return [`proofs.${kind}`];
    return findInvalidProofFields(proof).map((field) => `proofs.${kind}.${field}`);
  });
}

function findMissingChecklists(context: StopContext, checklists: ChecklistSubmission[]): string[] {
  const passedTemplateIds = checklists
    .filter((checklist) => getChecklistOutcome(checklist.answers) === 'passed')
    .map((checklist) => checklist.templateId);
  return getRequiredTemplates(context.plan.requires, context.stop, context.templates)
    .filter((template) => !passedTemplateIds.includes(template.id))
    .map((template) => `checklists.${template.id}`);
}

/** Returns the path of every required capture that is missing or invalid. */
export function findMissingCaptures(context: StopContext, captures: StopCaptures): string[] {
  return [
    ...findMissingQuantities(context, captures.quantities),
    ...findMissingProofs(context, captures.proofs),
    ...findMissingChecklists(context, captures.checklists),
  ];
}
