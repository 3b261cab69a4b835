import { useEffect, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { isPlanField, PLAN_FIELD_LABELS } from '@/constants/planFieldLabels';
import type { ErrorBody } from '@/services/api/generated/api.schemas';
import type { JobForm } from '@/services/jobs/jobForm';

/** Says why the server refused the form's last save, and marks the field that it named. */
export function RefusalBanner({ failure: { code, field } }: { failure: ErrorBody }): ReactNode {
  const { setError } = useFormContext<JobForm>();
  const message =
    field && code === 'invalid_reference'
      ? 'No longer available. Choose another.'
      : ERROR_MESSAGES[code];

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
