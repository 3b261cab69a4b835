export const CHECKLIST_TYPES = ['prestart', 'load_restraint', 'risk', 'fatigue', 'cml'] as const;
export type ChecklistType = (typeof CHECKLIST_TYPES)[number];

export const CHECKLIST_ITEM_KINDS = ['bool', 'number', 'text', 'photo'] as const;
export type ChecklistItemKind = (typeof CHECKLIST_ITEM_KINDS)[number];

export const CHECKLIST_OUTCOMES = ['passed', 'failed'] as const;
export type ChecklistOutcome = (typeof CHECKLIST_OUTCOMES)[number];

export interface ChecklistItem {
  id: string;
  prompt: string;
  kind: ChecklistItemKind;
  critical: boolean;
  /** The passing answer of a `bool` item. Defaults to true. */
  expectedValue?: boolean;
  /** Inclusive passing range and display unit of a `number` item. */
  min?: number;
  max?: number;
  unit?: string;
}

/** Holds the item as it was asked and judged, so a later template edit cannot alter a result. */
export interface ChecklistAnswer {
  itemId: string;
  prompt: string;
  kind: ChecklistItemKind;
  critical: boolean;
  unit?: string;
  /** 'true' or 'false', a decimal number, free text or a media URL. Empty when skipped. */
  value: string;
  passed: boolean;
}

export interface ChecklistSubmission {
  id: string;
  templateId: string;
  type: ChecklistType;
  name: string;
  answers: ChecklistAnswer[];
  startedAt: string;
  completedAt: string;
}

function isPassingValue(item: ChecklistItem, value: string): boolean {
  switch (item.kind) {
    case 'bool':
      return value === String(item.expectedValue ?? true);
    case 'number':
      return (
        value !== '' &&
        Number(value) >= (item.min ?? -Infinity) &&
        Number(value) <= (item.max ?? Infinity)
      );
    case 'text':
    case 'photo':
      return !item.critical || value.trim() !== '';
  }
}

export function createChecklistAnswer(item: ChecklistItem, value: string): ChecklistAnswer {
  const { id: itemId, prompt, kind, critical, unit } = item;
  return { itemId, prompt, kind, critical, unit, value, passed: isPassingValue(item, value) };
}

export function getChecklistOutcome(answers: ChecklistAnswer[]): ChecklistOutcome {
  return answers.some((answer) => answer.critical && !answer.passed) ? 'failed' : 'passed';
}

export function getChecklistPhotoUrls(checklist: { answers: ChecklistAnswer[] }): string[] {
  return checklist.answers
    .filter((answer) => answer.kind === 'photo' && answer.value !== '')
    .map((answer) => answer.value);
}
