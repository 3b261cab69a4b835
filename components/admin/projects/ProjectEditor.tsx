import type { ReactNode } from 'react';
import { FormTextField } from '@/components/ui/FormTextField';
import { useReferenceForm } from '@/hooks/admin/useReferenceForm';
import { PROJECT_FORM } from '@/services/admin/projectForm';
import { AdminFormScreen } from '../AdminFormScreen';

export function ProjectEditor({ projectId }: { projectId?: string }): ReactNode {
  const { form, ...screenProps } = useReferenceForm(PROJECT_FORM, projectId);

  return (
    <AdminFormScreen {...screenProps}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        icon="briefcase-outline"
        autoCapitalize="words"
        hint="Drivers see the project's documents on each of its jobs."
        returnKeyType="done"
        onSubmitEditing={() => screenProps.saveForm()}
      />
    </AdminFormScreen>
  );
}
