import type { ReactNode } from 'react';
import { FatigueBanner } from '@/components/fatigue/FatigueBanner';
import { SameAgainButton } from '@/components/jobEditor/SameAgainButton';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureTile } from '@/components/ui/FigureTile';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useDriverRun } from '@/hooks/jobs/useDriverRun';
import { useJobRoute } from '@/hooks/jobs/useJobRoute';
import { getDocketNo } from '@/server/src/domain/captures';
import { sumDeliveredTonnes } from '@/server/src/domain/reports';
import { formatJobNumber, formatLoad, formatLocationName } from '@/utils/jobFormat';
import { returnToRun } from '@/utils/navigation';
import { formatNumber } from '@/utils/textFormat';
import type { DriverJobProps } from './DriverJobGate';

export function JobCompletedScreen({ job, shift }: DriverJobProps): ReactNode {
  const { destination } = useJobRoute(job);
  const { completedJobs, unfinishedJobs } = useDriverRun(shift.driverId);
  const docketNo = getDocketNo(job);

  return (
    <Screen
      footer={
        <>
          <SameAgainButton job={job} shift={shift} />
          <Button label="Back to your run" onPress={returnToRun} />
        </>
      }
    >
      <SyncBanner />
      <FatigueBanner />
      <EmptyState
        animated
        icon="checkmark-done"
        tone="accent"
        title="Job completed"
        message={`${formatLoad(job)} to ${formatLocationName(destination)}`}
      />
      <Card variant="receipt">
        <DetailRow label="Job" value={formatJobNumber(job)} />
        <DetailRow label="Customer" value={job.customer} />
        {docketNo !== null && <DetailRow label="Docket" value={docketNo} />}
      </Card>
      <Row>
        <FigureTile
          icon="cube"
          label="Loads done"
          value={`${completedJobs.length} of ${completedJobs.length + unfinishedJobs.length}`}
        />
        <FigureTile
          icon="scale"
          tone="success"
          label="Delivered"
          value={`${formatNumber(sumDeliveredTonnes(completedJobs))} t`}
        />
      </Row>
    </Screen>
  );
}
