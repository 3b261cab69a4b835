import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { CHECKLIST_TYPE_LABELS } from '@/constants/adminLabels';
import { useAdminForm } from '@/hooks/admin/useAdminForm';
import { useRecord, useRecordList } from '@/hooks/sync/useRecords';
import { CHECKLIST_TYPES } from '@/server/src/domain/checklists';
import { listReplacedTemplates } from '@/server/src/domain/checklistTemplates';
import {
  BLANK_TEMPLATE_FORM,
  convertTemplateToForm,
  createTemplateSchema,
} from '@/services/admin/templateForm';
import { findFirstInvalidIndex } from '@/utils/formErrors';
import { AdminFormScreen } from '../AdminFormScreen';
import { ItemListField } from './ItemListField';

const TYPE_OPTIONS = CHECKLIST_TYPES.map((id) => ({
  id,
  title: CHECKLIST_TYPE_LABELS[id].label,
  detail: CHECKLIST_TYPE_LABELS[id].usage,
}));

export function TemplateEditor({ templateId }: { templateId?: string }): ReactNode {
  const templates = useRecordList('checklistTemplates');
  const template = useRecord('checklistTemplates', templateId);
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const { form, ...actions } = useAdminForm({
    entity: 'templateSave',
    recordId: templateId,
    storedValues: template ? convertTemplateToForm(template) : BLANK_TEMPLATE_FORM,
    convertToForm: convertTemplateToForm,
    schema: createTemplateSchema(templates, templateId),
    savedMessage: 'Checklist saved',
    onInvalid: (errors) => setExpandedIndex(findFirstInvalidIndex(errors.items)),
  });
  const { control } = form;
  const { value: type, onChange: changeType } = useController({ control, name: 'type' }).field;
  const [replacedTemplate] = template ? [] : listReplacedTemplates(templates, { type });

  return (
    <AdminFormScreen
      title={templateId ? 'Edit checklist' : 'New checklist'}
      saveLabel={replacedTemplate ? 'Save and replace' : 'Save checklist'}
      {...actions}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        icon="clipboard-outline"
        returnKeyType="done"
      />
      {!template && (
        <SelectField
          label="Type"
          icon="options-outline"
          options={TYPE_OPTIONS}
          value={type}
          onChange={changeType}
        />
      )}
      {replacedTemplate && (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          title={`This replaces “${replacedTemplate.name}”`}
          message="Drivers use one checklist of this type. Saving archives the current one, which you can restore."
        />
      )}
      <ItemListField
        control={control}
        type={type}
        expandedIndex={expandedIndex}
        onExpand={setExpandedIndex}
      />
    </AdminFormScreen>
  );
}
