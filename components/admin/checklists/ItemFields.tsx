import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { Column, Row } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { CHECKLIST_ITEM_KIND_LABELS } from '@/constants/adminLabels';
import { CHECKLIST_ITEM_KINDS, type ChecklistItemKind } from '@/server/src/domain/checklists';
import type { TemplateForm } from '@/services/admin/templateForm';
import type { TemplateDetails } from '@/services/api/generated/api.schemas';

export type TemplateControl = Control<TemplateForm, unknown, TemplateDetails>;

const KIND_OPTIONS = CHECKLIST_ITEM_KINDS.map((value) => ({
  value,
  label: CHECKLIST_ITEM_KIND_LABELS[value],
}));
const EXPECTED_VALUE_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];
const CRITICAL_EFFECTS: Record<ChecklistItemKind, string> = {
  bool: 'The other answer fails the checklist',
  number: 'A reading out of range fails the checklist',
  text: "The driver can't skip it",
  photo: "The driver can't skip it",
};

interface ItemFieldsProps {
  control: TemplateControl;
  index: number;
  kind: ChecklistItemKind;
}

export function ItemFields({ control, index, kind }: ItemFieldsProps): ReactNode {
  const path = `items.${index}` as const;
  return (
    <>
      <FormTextField
        control={control}
        name={`${path}.prompt`}
        label="Question"
        returnKeyType="done"
      />
      <Text variant="label">Answered with</Text>
      <Controller
        control={control}
        name={`${path}.kind`}
        render={({ field: { value, onChange } }) => (
          <ChipGroup
            label="Answered with"
            options={KIND_OPTIONS}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {kind === 'bool' && (
        <Row>
          <Text grow variant="label">
            Passing answer
          </Text>
          <Controller
            control={control}
            name={`${path}.expectedValue`}
            render={({ field: { value, onChange } }) => (
              <ChipGroup
                label="Passing answer"
                options={EXPECTED_VALUE_OPTIONS}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </Row>
      )}
      {kind === 'number' && (
        <>
          <Text variant="label">Passing range (optional)</Text>
          <Row gap="sm" align="flex-start">
            <Column grow>
              <FormTextField
                control={control}
                name={`${path}.min`}
                label="Lowest"
                keyboardType="decimal-pad"
                returnKeyType="done"
              />
            </Column>
            <Column grow>
              <FormTextField
                control={control}
                name={`${path}.max`}
                label="Highest"
                keyboardType="decimal-pad"
                returnKeyType="done"
              />
            </Column>
          </Row>
          <FormTextField
            control={control}
            name={`${path}.unit`}
            label="Unit"
            placeholder="kPa"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
      <Controller
        control={control}
        name={`${path}.critical`}
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            title="Critical"
            detail={CRITICAL_EFFECTS[kind]}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </>
  );
}
