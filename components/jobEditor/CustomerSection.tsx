import type { ReactNode } from 'react';
import { useJobSuggestions } from '@/hooks/jobs/useJobSuggestions';
import { useRecordList } from '@/hooks/sync/useRecords';
import { FormSection } from './FormSection';
import { ReferenceField } from './ReferenceField';
import { SuggestionField } from './SuggestionField';

export function CustomerSection(): ReactNode {
  const { customers } = useJobSuggestions();
  const projects = useRecordList('projects');
  return (
    <FormSection icon="business-outline" title="Who it's for">
      <SuggestionField
        name="customer"
        label="Customer"
        suggestions={customers}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {projects.length > 0 && (
        <ReferenceField name="projectId" label="Project" emptyLabel="None" records={projects} />
      )}
    </FormSection>
  );
}
