import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormTextField } from '@/components/ui/FormTextField';
import { useAdminForm } from '@/hooks/admin/useAdminForm';
import { useRecord, useRecordList } from '@/hooks/sync/useRecords';
import { createRequiredTextSchema, createUniqueNameCheck } from '@/services/admin/formFields';
import { AdminFormScreen } from '../AdminFormScreen';

export function ProjectEditor({ projectId }: { projectId?: string }): ReactNode {
  const project = useRecord('projects', projectId);
  const checkNameIsUnique = createUniqueNameCheck(useRecordList('projects'), projectId);
  const { form, ...actions } = useAdminForm({
    entity: 'projectSave',
    recordId: projectId,
    storedValues: { name: project?.name ?? '' },
    convertToForm: ({ name }) => ({ name }),
    schema: z.object({
      name: createRequiredTextSchema('Enter a name').superRefine(checkNameIsUnique),
    }),
    savedMessage: 'Project saved',
  });

  return (
    <AdminFormScreen
      title={projectId ? 'Edit project' : 'New project'}
      saveLabel="Save project"
      {...actions}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        icon="briefcase-outline"
        autoCapitalize="words"
        hint="Drivers see the project's documents on each of its jobs."
        returnKeyType="done"
        onSubmitEditing={() => actions.saveForm()}
      />
    </AdminFormScreen>
  );
}
