import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useCorrectableValues } from '@/hooks/reports/useCorrectableValues';
import type { Job } from '@/services/api/generated/api.schemas';

/** Renders nothing unless the user may correct one of the job's captured values. */
export function CorrectionButton({ job }: { job: Job }): ReactNode {
  const values = useCorrectableValues(job);
  if (values.length === 0) return null;
  return (
    <Button
      variant="outline"
      size="compact"
      icon="pencil-outline"
      label="Correct a quantity or docket"
      onPress={() => router.push(`/corrections/${job.id}`)}
    />
  );
}
