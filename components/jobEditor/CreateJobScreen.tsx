import { useState, type ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { DocumentDraftField } from '@/components/documents/DocumentDraftField';
import { useJobForm } from '@/hooks/jobs/useJobForm';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { queueDocuments } from '@/services/documents/documentDrafts';
import { convertFormToPlan, type JobForm } from '@/services/jobs/jobForm';
import type { OutboxItem } from '@/services/sync/outboxItem';
import { generateId } from '@/utils/ids';
import { goBack } from '@/utils/navigation';
import { showSaveFailure, showToast } from '@/utils/toast';
import { FormSection } from './FormSection';
import { JobFormScreen } from './JobFormScreen';
import { PlanSections } from './PlanSections';
import { RefusalBanner } from './RefusalBanner';

interface CreateJobScreenProps {
  /** Tells this form's draft from those of forms opened with other initial values. */
  draftId: string;
  initialValues: JobForm;
  subtitle?: string;
  copiedFromJobId?: string | null;
  /** A refused batch to replace. Its job ids are kept, because queued documents refer to them. */
  failedItem?: OutboxItem<'jobBatch'>;
}

export function CreateJobScreen({
  draftId,
  initialValues,
  subtitle,
  copiedFromJobId = null,
  failedItem,
}: CreateJobScreenProps): ReactNode {
  const session = useSession();
  const timeZone = useTimeZone();
  const [base] = useState(initialValues);

  async function createJobs(values: JobForm): Promise<void> {
    const jobIds =
      failedItem?.payload.jobIds ?? Array.from({ length: values.loadCount }, generateId);
    await session.outbox.enqueue('jobBatch', {
      id: failedItem?.id ?? generateId(),
      jobIds,
      plan: convertFormToPlan(values, timeZone),
      copiedFromJobId,
      createdAt: session.services.clock.now().toISOString(),
    });
    showToast('success', jobIds.length === 1 ? 'Job created' : `${jobIds.length} loads created`);
    // The jobs are saved, so the form must close even if a document is not: a retry would repeat them.
    await Promise.all(
      jobIds.map((jobId) => queueDocuments(session, 'job', jobId, values.documents)),
    ).catch(showSaveFailure);
    goBack();
  }

  const controller = useJobForm({ draftKey: `jobCreate.${draftId}`, base, onSave: createJobs });
  const { control } = controller.form;
  const loadCount = useWatch({ control, name: 'loadCount' });

  return (
    <JobFormScreen
      controller={controller}
      title="New job"
      subtitle={subtitle}
      submitLabel={loadCount === 1 ? 'Create job' : `Create ${loadCount} loads`}
    >
      {failedItem?.failure && <RefusalBanner failure={failedItem.failure} />}
      <PlanSections hasLoadCount={!failedItem} />
      {!failedItem && (
        <FormSection icon="document-text-outline" title="Documents">
          <Controller
            control={control}
            name="documents"
            render={({ field: { value, onChange } }) => (
              <DocumentDraftField value={value} onChange={onChange} />
            )}
          />
        </FormSection>
      )}
    </JobFormScreen>
  );
}
