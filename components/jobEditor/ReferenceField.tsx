import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { SelectField } from '@/components/ui/SelectField';
import { compareNames } from '@/server/src/domain/comparators';
import type { JobForm } from '@/services/jobs/jobForm';

const EMPTY_OPTION_ID = 'none';

interface ReferenceFieldProps {
  name: 'driverId' | 'projectId' | 'originId' | 'destinationId';
  label: string;
  /** The option that clears the field. */
  emptyLabel: string;
  records: { id: string; name: string; address?: string; archivedAt: string | null }[];
}

/** Chooses a record, or none. An archived record is listed only while it is the choice. */
export function ReferenceField({
  name,
  label,
  emptyLabel,
  records,
}: ReferenceFieldProps): ReactNode {
  return (
    <Controller<JobForm, typeof name>
      name={name}
      render={({ field, fieldState }) => {
        const options = records
          .filter((record) => !record.archivedAt || record.id === field.value)
          .sort((first, second) => compareNames(first.name, second.name))
          .map((record) => ({ id: record.id, title: record.name, detail: record.address }));
        return (
          <SelectField
            ref={field.ref}
            label={label}
            options={[{ id: EMPTY_OPTION_ID, title: emptyLabel }, ...options]}
            value={field.value ?? EMPTY_OPTION_ID}
            error={fieldState.error?.message}
            onChange={(id) => field.onChange(id === EMPTY_OPTION_ID ? null : id)}
          />
        );
      }}
    />
  );
}
