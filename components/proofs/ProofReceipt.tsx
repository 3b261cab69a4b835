import { Fragment, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { ItemRow } from '@/components/ui/ItemRow';
import { JOB_STATUS_BADGES } from '@/constants/jobLabels';
import { useJobRoute } from '@/hooks/jobs/useJobRoute';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useRecord } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import { summariseLoadLines } from '@/server/src/domain/captures';
import { findStep } from '@/server/src/domain/jobSteps';
import type { Job } from '@/services/api/generated/api.schemas';
import { formatDayAndTime } from '@/utils/dateFormat';
import { formatRoute } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';
import { ProofSection } from './ProofSection';
import { QuantitySection } from './QuantitySection';

/** Everything captured on a job, laid out as a receipt. */
export function ProofReceipt({ job }: { job: Job }): ReactNode {
  const route = useJobRoute(job);
  const timeZone = useTimeZone();
  const today = useToday();
  const deliveryStep = findStep(job.steps, 'complete');
  const driver = useRecord('users', deliveryStep?.driverId ?? job.driverId);
  const vehicle = useRecord(
    'vehicles',
    (deliveryStep ?? job.steps.findLast((step) => step.driverId === job.driverId))?.vehicleId,
  );
  const status = JOB_STATUS_BADGES[job.status];

  return (
    <Card variant="receipt">
      <ItemRow
        icon="receipt"
        tone={status.tone}
        title={
          job.completedAt
            ? `Delivered ${formatDayAndTime(job.completedAt, timeZone, today)}`
            : status.label
        }
        detail={formatRoute(route)}
      />
      {summariseLoadLines(job).map((line) => (
        <Fragment key={line.id}>
          <Divider dashed />
          <QuantitySection line={line} />
        </Fragment>
      ))}
      {job.steps
        .flatMap((step) => step.proofs)
        .map((proof) => (
          <Fragment key={proof.id}>
            <Divider dashed />
            <ProofSection proof={proof} />
          </Fragment>
        ))}
      <Divider dashed />
      <DetailRow label="Driver" value={joinDetails(driver?.name ?? 'Unassigned', vehicle?.rego)} />
    </Card>
  );
}
