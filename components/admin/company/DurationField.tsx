import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { FormTextField } from '@/components/ui/FormTextField';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { CompanyForm } from '@/services/admin/companyForm';
import type { CompanySettings } from '@/services/api/generated/api.schemas';
import { capitaliseFirstLetter } from '@/utils/textFormat';

export type CompanyControl = Control<CompanyForm, unknown, CompanySettings>;

const DURATION_PARTS = ['hours', 'minutes'] as const;
const MAX_DIGITS = 3;

interface DurationFieldProps {
  control: CompanyControl;
  name: `fatigueLimits.${number}.${'period' | 'maxWork' | 'rest'}Minutes`;
  label: string;
}

export function DurationField({ control, name, label }: DurationFieldProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Row gap="sm" align="flex-start">
        {DURATION_PARTS.map((part) => (
          <Column key={part} grow>
            <FormTextField
              control={control}
              name={`${name}.${part}`}
              label={capitaliseFirstLetter(part)}
              aria-label={`${label}, ${part}`}
              keyboardType="number-pad"
              returnKeyType="done"
              maxLength={MAX_DIGITS}
              selectTextOnFocus
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}
