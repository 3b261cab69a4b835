import type { ReactNode } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { PLAN_FIELD_LABELS } from '@/constants/planFieldLabels';
import { useRecordList } from '@/hooks/sync/useRecords';
import { isOvernightWindow, type JobForm } from '@/services/jobs/jobForm';
import { FormSection } from './FormSection';
import { ReferenceField } from './ReferenceField';

function ScheduleField({ name }: { name: 'serviceDate' | 'windowStart' | 'windowEnd' }): ReactNode {
  return (
    <Controller<JobForm, typeof name>
      name={name}
      render={({ field, fieldState }) => (
        <DateTimeField
          ref={field.ref}
          mode={name === 'serviceDate' ? 'date' : 'time'}
          label={PLAN_FIELD_LABELS[name]}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    />
  );
}

export function ScheduleSection(): ReactNode {
  const { control, setValue, clearErrors } = useFormContext<JobForm>();
  const [windowStart, windowEnd] = useWatch({ control, name: ['windowStart', 'windowEnd'] });
  const drivers = useRecordList('users').filter((user) => user.role === 'driver');

  function clearWindow(): void {
    setValue('windowStart', null);
    setValue('windowEnd', null);
    clearErrors('windowEnd');
  }

  return (
    <FormSection icon="calendar-outline" title="Driver and time">
      <ReferenceField name="driverId" label="Driver" emptyLabel="Unassigned" records={drivers} />
      <ScheduleField name="serviceDate" />
      <Row align="flex-start">
        <Column grow>
          <ScheduleField name="windowStart" />
        </Column>
        <Column grow>
          <ScheduleField name="windowEnd" />
        </Column>
      </Row>
      {Boolean(windowStart ?? windowEnd) && (
        <Row>
          <Text grow color="muted">
            {isOvernightWindow({ windowStart, windowEnd }) && 'Ends the next day'}
          </Text>
          <Button size="compact" variant="text" label="Clear times" onPress={clearWindow} />
        </Row>
      )}
    </FormSection>
  );
}
