import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/hooks/session/useSession';
import { describeError } from '@/services/api/errors';
import type { Job } from '@/services/api/generated/api.schemas';
import { shareDeliveryPdf } from '@/services/reports/shareFiles';
import { showToast } from '@/utils/toast';

export function SharePdfButton({ job }: { job: Job }): ReactNode {
  const session = useSession();
  const { mutate, isPending } = useMutation({
    mutationFn: () => shareDeliveryPdf(session, job),
    onError: (error) => showToast('danger', "Couldn't make the PDF", describeError(error)),
  });
  return <Button icon="share-outline" label="Share PDF" isBusy={isPending} onPress={mutate} />;
}
