import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ItemRow } from '@/components/ui/ItemRow';
import { Row } from '@/components/ui/Layout';
import { JOB_STEP_LABELS } from '@/constants/jobLabels';
import { useSession } from '@/hooks/session/useSession';
import { useRecords } from '@/hooks/sync/useRecords';
import { CAPTURE_STEP_KINDS } from '@/server/src/domain/jobSteps';
import { buildCaptureDraftKey, buildCaptureHref } from '@/services/jobs/captureDrafts';
import type { CaptureForm } from '@/services/jobs/captureForm';
import { describeJob } from '@/services/sync/selectors';

export function CaptureDraftCard({ draft: { jobId, stop } }: { draft: CaptureForm }): ReactNode {
  const { drafts } = useSession();
  const detail = useRecords((records) => describeJob(records, jobId));
  const [isDiscarding, setIsDiscarding] = useState(false);

  return (
    <Card padding="md">
      <ItemRow
        icon="create-outline"
        title={JOB_STEP_LABELS[CAPTURE_STEP_KINDS[stop]].action}
        detail={detail}
        trailing={<Badge tone="neutral" label="Draft" />}
      />
      <Row gap="sm">
        <Button
          flex={1}
          size="compact"
          variant="dangerText"
          label="Discard"
          onPress={() => setIsDiscarding(true)}
        />
        <Button
          flex={2}
          size="compact"
          variant="outline"
          label="Continue"
          onPress={() => router.push(buildCaptureHref(jobId, stop))}
        />
      </Row>
      {isDiscarding && (
        <ConfirmDialog
          title="Discard this draft?"
          message="Its quantities, photos and signature will be deleted."
          confirmLabel="Discard draft"
          onConfirm={() => void drafts.remove(buildCaptureDraftKey(jobId, stop))}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}
