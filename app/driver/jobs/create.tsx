import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { CustomerSection } from '@/components/jobEditor/CustomerSection';
import { DriverStopField } from '@/components/jobEditor/DriverStopField';
import { JobFormScreen } from '@/components/jobEditor/JobFormScreen';
import { LoadSection } from '@/components/jobEditor/LoadSection';
import { RouteSection } from '@/components/jobEditor/RouteSection';
import { FormTextField } from '@/components/ui/FormTextField';
import { useJobForm } from '@/hooks/jobs/useJobForm';
import { useCompany } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useRecord } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import { buildTurnaroundPlan } from '@/server/src/domain/jobPlans';
import { queueDriverJob } from '@/services/jobs/driverJobs';
import { buildEmptyJobForm, convertFormToPlan, convertPlanToForm } from '@/services/jobs/jobForm';
import { generateId } from '@/utils/ids';
import { returnToRun } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

/** Add load, or with `copyFrom`, the return trip of that job. */
export default function AddLoadRoute(): ReactNode {
  const { copyFrom } = useLocalSearchParams<{ copyFrom?: string }>();
  const session = useSession();
  const driverId = session.userId;
  const { timeZone, defaultRequirements } = useCompany();
  const today = useToday();
  const lastJob = useRecord('jobs', copyFrom);
  const [base] = useState(() =>
    lastJob
      ? {
          ...convertPlanToForm(buildTurnaroundPlan(lastJob, driverId, today), timeZone),
          originId: lastJob.destinationId,
          destinationId: lastJob.originId,
        }
      : buildEmptyJobForm({ driverId, serviceDate: today, requires: defaultRequirements }),
  );

  const controller = useJobForm({
    base,
    draftKey: `driverJob.${lastJob?.id ?? 'new'}`,
    requiresStops: true,
    async onSave(values) {
      await queueDriverJob(session, {
        id: generateId(),
        plan: convertFormToPlan(values, timeZone),
        copiedFromJobId: lastJob?.id ?? null,
        newLocations: values.newLocations,
      });
      showToast('success', 'Load added to your run');
      returnToRun();
    },
  });

  return (
    <JobFormScreen
      controller={controller}
      title={lastJob ? 'Repeat last job' : 'Add load'}
      submitLabel="Add to my run"
    >
      <RouteSection>
        <DriverStopField name="originId" />
        <DriverStopField name="destinationId" />
      </RouteSection>
      <LoadSection />
      <CustomerSection />
      <FormTextField control={controller.form.control} name="notes" label="Notes" multiline />
    </JobFormScreen>
  );
}
