import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ItemRow } from '@/components/ui/ItemRow';
import { JOB_STATUS_BADGES } from '@/constants/jobLabels';
import { useJobRoute } from '@/hooks/jobs/useJobRoute';
import { useInstantFormatter } from '@/hooks/reports/useInstantFormatter';
import { useRecords } from '@/hooks/sync/useRecords';
import type { Job } from '@/services/api/generated/api.schemas';
import { listDriverLabels } from '@/services/reports/receipt';
import { formatRoute } from '@/utils/jobFormat';
import { MassSection } from './MassSection';
import { ProofSections } from './ProofSections';
import { QuantitySections } from './QuantitySections';
import { ReceiptSection } from './ReceiptSection';
import { WaitSection } from './WaitSection';

/** Everything captured on a job, laid out as a receipt. */
export function ProofReceipt({ job }: { job: Job }): ReactNode {
  const route = useJobRoute(job);
  const formatInstant = useInstantFormatter();
  const driverLabels = useRecords((records) => listDriverLabels(job.steps, records));
  const status = JOB_STATUS_BADGES[job.status];
  const deliveredText = job.completedAt && formatInstant(job.completedAt);

  return (
    <Card variant="receipt">
      <ItemRow
        icon="receipt"
        tone={status.tone}
        title={
          deliveredText
            ? `Delivered ${deliveredText.replace('Yesterday', 'yesterday')}`
            : status.label
        }
        detail={formatRoute(route)}
      />
      <QuantitySections job={job} />
      <WaitSection waits={job.waitEvents} />
      <MassSection records={job.massRecords} />
      <ProofSections steps={job.steps} />
      {driverLabels.length > 0 && (
        <ReceiptSection>
          <DetailRow label="Driver" value={driverLabels.join('\n')} />
        </ReceiptSection>
      )}
    </Card>
  );
}
