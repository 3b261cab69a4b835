import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Column } from '@/components/ui/Layout';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { JobForm } from '@/services/jobs/jobForm';
import { matchesSearch } from '@/utils/search';

const MAX_SUGGESTIONS = 8;

interface SuggestionFieldProps extends TextFieldProps {
  name: 'customer' | `loadLines.${number}.product`;
  suggestions: string[];
}

function listOptions(suggestions: string[], text: string): { value: string; label: string }[] {
  if (suggestions.includes(text)) return [];
  return suggestions
    .filter((suggestion) => matchesSearch(text, [suggestion]))
    .slice(0, MAX_SUGGESTIONS)
    .map((suggestion) => ({ value: suggestion, label: suggestion }));
}

/** A text field of the job form, with the earlier values that match it as chips. */
export function SuggestionField({ name, suggestions, ...props }: SuggestionFieldProps): ReactNode {
  return (
    <Controller<JobForm, typeof name>
      name={name}
      render={({ field, fieldState }) => {
        const options = listOptions(suggestions, field.value);
        return (
          <Column gap="sm">
            <TextField
              ref={field.ref}
              value={field.value}
              error={fieldState.error?.message}
              autoCorrect={false}
              onChangeText={field.onChange}
              {...props}
            />
            {options.length > 0 && (
              <ChipGroup
                scrollable
                label={`${props.label} suggestions`}
                options={options}
                value={null}
                onChange={field.onChange}
              />
            )}
          </Column>
        );
      }}
    />
  );
}
