import { z } from 'zod';
import type { ProjectDetails } from '@/services/api/generated/api.schemas';
import { createRequiredTextSchema } from './formFields';
import type { ReferenceFormDefinition } from './referenceForm';

export const PROJECT_FORM: ReferenceFormDefinition<'projectSave', ProjectDetails> = {
  entity: 'projectSave',
  entityType: 'projects',
  blankValues: { name: '' },
  convertToForm: ({ name }) => ({ name }),
  createSchema: (checkNameIsUnique) =>
    z.object({ name: createRequiredTextSchema('Enter a name').superRefine(checkNameIsUnique) }),
};
