import { useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { CHECKLIST_TYPE_LABELS } from '@/constants/adminLabels';
import { useReferenceForm } from '@/hooks/admin/useReferenceForm';
import { useRecord, useRecordList } from '@/hooks/sync/useRecords';
import { CHECKLIST_TYPES } from '@/server/src/domain/checklists';
import { listReplacedTemplates } from '@/server/src/domain/checklistTemplates';
import { TEMPLATE_FORM } from '@/services/admin/templateForm';
import { findFirstInvalidIndex } from '@/utils/formErrors';
import { AdminFormScreen } from '../AdminFormScreen';
import { ItemListField } from './ItemListField';

const TYPE_OPTIONS = CHECKLIST_TYPES.map((id) => ({
  id,
  title: CHECKLIST_TYPE_LABELS[id].label,
  detail: CHECKLIST_TYPE_LABELS[id].usage,
}));

interface TemplateEditorProps {
  templateId?: string;
  /** The item that is expanded and focused when the form opens. */
  initialItemIndex?: number | null;
}

export function TemplateEditor({
  templateId,
  initialItemIndex = null,
}: TemplateEditorProps): ReactNode {
  const templates = useRecordList('checklistTemplates');
  const template = useRecord('checklistTemplates', templateId);
  const [expandedIndex, setExpandedIndex] = useState(initialItemIndex);
  const { form, ...screenProps } = useReferenceForm(TEMPLATE_FORM, templateId, (errors) =>
    setExpandedIndex(findFirstInvalidIndex(errors.items)),
  );
  const { control, setFocus } = form;
  useEffect(() => {
    if (initialItemIndex !== null) setFocus(`items.${initialItemIndex}.prompt`);
  }, [initialItemIndex, setFocus]);

  const { value: type, onChange: changeType } = useController({ control, name: 'type' }).field;
  const [replacedTemplate] = template ? [] : listReplacedTemplates(templates, { type });

  return (
    <AdminFormScreen
      {...screenProps}
      saveLabel={replacedTemplate ? 'Save and replace' : screenProps.saveLabel}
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
