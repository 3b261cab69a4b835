import { useEffect, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { isPlanField, PLAN_FIELD_LABELS } from '@/constants/planFieldLabels';
import type { ErrorBody } from '@/services/api/generated/api.schemas';
import type { JobForm } from '@/services/jobs/jobForm';

function describeFailure({ code, field }: ErrorBody): string {
  if (code === 'version_conflict') return 'Check the job as it is now, then save again.';
  if (code === 'invalid_reference' && field) return 'No longer available. Choose another.';
  return ERROR_MESSAGES[code];
}

/** Says why the server refused the form's last save, and marks the field that it named. */
export function RefusalBanner({ failure }: { failure: ErrorBody }): ReactNode {
  const { setError } = useFormContext<JobForm>();
  const { field } = failure;
  const message = describeFailure(failure);

  useEffect(() => {
    if (isPlanField(field)) setError(field, { message });
  }, [field, message, setError]);

  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={isPlanField(field) ? `Not saved: check ${PLAN_FIELD_LABELS[field]}` : 'Not saved yet'}
      message={message}
    />
  );
}
