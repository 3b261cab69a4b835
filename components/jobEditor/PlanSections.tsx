import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { ItemRow } from '@/components/ui/ItemRow';
import { Stepper } from '@/components/ui/Stepper';
import { PLAN_FIELD_LABELS } from '@/constants/planFieldLabels';
import { useRecordList } from '@/hooks/sync/useRecords';
import { MAX_BATCH_JOBS } from '@/server/src/domain/jobPlans';
import type { JobForm } from '@/services/jobs/jobForm';
import { CustomerSection } from './CustomerSection';
import { FormSection } from './FormSection';
import { LoadSection } from './LoadSection';
import { ReferenceField } from './ReferenceField';
import { RequirementsFields } from './RequirementsFields';
import { RouteSection } from './RouteSection';
import { ScheduleSection } from './ScheduleSection';

const STOP_FIELDS = ['originId', 'destinationId'] as const;

function LoadCountCard(): ReactNode {
  const stepper = (
    <Controller<JobForm, 'loadCount'>
      name="loadCount"
      render={({ field: { value, onChange } }) => (
        <Stepper noun="loads" min={1} max={MAX_BATCH_JOBS} value={value} onChange={onChange} />
      )}
    />
  );
  return (
    <Card>
      <ItemRow icon="repeat" title="Loads" detail="One job each" trailing={stepper} />
    </Card>
  );
}

/** Every field of a job's plan, as an allocator sees them. */
export function PlanSections({ hasLoadCount }: { hasLoadCount?: boolean }): ReactNode {
  const { control } = useFormContext<JobForm>();
  const locations = useRecordList('locations');
  return (
    <>
      <CustomerSection />
      <RouteSection>
        {STOP_FIELDS.map((name) => (
          <ReferenceField
            key={name}
            name={name}
            label={PLAN_FIELD_LABELS[name]}
            emptyLabel="To be advised"
            records={locations}
          />
        ))}
      </RouteSection>
      <LoadSection />
      {hasLoadCount && <LoadCountCard />}
      <ScheduleSection />
      <FormSection icon="chatbox-outline" title="For the driver">
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </FormSection>
      <Card>
        <ItemRow title="Required steps" />
        <Controller
          control={control}
          name="requires"
          render={({ field: { value, onChange } }) => (
            <RequirementsFields value={value} onChange={onChange} />
          )}
        />
      </Card>
    </>
  );
}
