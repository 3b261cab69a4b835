import type { ChecklistItem, ChecklistType } from './checklists.ts';
import type { FieldProblem } from './inputProblems.ts';

interface TemplateState {
  id: string;
  type: ChecklistType;
  archivedAt: string | null;
}

/** A company uses one template of each of these types. A job chooses among those of the others. */
export function isExclusiveChecklistType(type: ChecklistType): boolean {
  return type === 'prestart' || type === 'fatigue' || type === 'cml';
}

/** Returns the templates that adding or restoring `template` archives. */
export function listReplacedTemplates<Template extends TemplateState>(
  templates: Template[],
  template: { id?: string; type: ChecklistType },
): Template[] {
  if (!isExclusiveChecklistType(template.type)) return [];
  return templates.filter(
    ({ id, type, archivedAt }) => id !== template.id && type === template.type && !archivedAt,
  );
}

/** No shift can start without a pre-start, so that template can only be replaced. */
export function canArchiveTemplate({ type }: Pick<TemplateState, 'type'>): boolean {
  return type !== 'prestart';
}

export function findChecklistItemProblems({
  min = -Infinity,
  max = Infinity,
}: Pick<ChecklistItem, 'min' | 'max'>): FieldProblem[] {
  return max < min ? [{ path: ['max'], problem: 'max_below_min' }] : [];
}
