import { z } from 'zod';
import {
  CHECKLIST_ITEM_KINDS,
  CHECKLIST_TYPES,
  type ChecklistItem,
  type ChecklistType,
} from '@/server/src/domain/checklists';
import { findChecklistItemProblems } from '@/server/src/domain/checklistTemplates';
import type { TemplateDetails } from '@/services/api/generated/api.schemas';
import { createTypedNumberSchema } from '@/utils/formSchemas';
import { generateId } from '@/utils/ids';
import {
  addFieldProblems,
  allowBlankText,
  createRequiredTextSchema,
  type UniqueNameCheck,
} from './formFields';
import type { ReferenceFormDefinition } from './referenceForm';

/** Holds the fields of every kind, so that changing the kind and back loses nothing. */
interface ItemForm extends Pick<ChecklistItem, 'id' | 'prompt' | 'kind' | 'critical'> {
  expectedValue: boolean;
  min: string;
  max: string;
  unit: string;
}

export interface TemplateForm {
  name: string;
  type: ChecklistType;
  items: ItemForm[];
}

const boundSchema = allowBlankText(createTypedNumberSchema()).transform(
  (value) => value ?? undefined,
);

export const itemSchema: z.ZodType<ChecklistItem, ItemForm> = z
  .transform((item: ItemForm) =>
    item.kind === 'number' ? item : { ...item, min: '', max: '', unit: '' },
  )
  .pipe(
    z.object({
      id: z.string(),
      prompt: createRequiredTextSchema('Enter the question'),
      kind: z.enum(CHECKLIST_ITEM_KINDS),
      critical: z.boolean(),
      expectedValue: z.boolean(),
      min: boundSchema,
      max: boundSchema,
      unit: z.string().transform((unit) => unit.trim() || undefined),
    }),
  )
  .transform(({ expectedValue, ...item }, context) => {
    addFieldProblems(context, findChecklistItemProblems(item));
    return item.kind === 'bool' ? { ...item, expectedValue } : item;
  });

function createTemplateSchema(
  checkNameIsUnique: UniqueNameCheck,
): z.ZodType<TemplateDetails, TemplateForm> {
  return z.object({
    name: createRequiredTextSchema('Enter a name').superRefine(checkNameIsUnique),
    type: z.enum(CHECKLIST_TYPES),
    items: z.array(itemSchema).min(1, 'Add at least one item'),
  });
}

/** What `item` leaves out defaults to a new yes/no item. */
export function createItemForm(item: Partial<ChecklistItem> = {}): ItemForm {
  const { id = generateId(), prompt = '', kind = 'bool', critical = false } = item;
  const { expectedValue = true, min = '', max = '', unit = '' } = item;
  return { id, prompt, kind, critical, expectedValue, min: String(min), max: String(max), unit };
}

function convertTemplateToForm({ name, type, items }: TemplateDetails): TemplateForm {
  return { name, type, items: items.map(createItemForm) };
}

export const TEMPLATE_FORM: ReferenceFormDefinition<'templateSave', TemplateForm> = {
  entity: 'templateSave',
  entityType: 'checklistTemplates',
  blankValues: { name: '', type: 'load_restraint', items: [] },
  convertToForm: convertTemplateToForm,
  createSchema: createTemplateSchema,
};
