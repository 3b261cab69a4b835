import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CorrectionButton } from '@/components/corrections/CorrectionButton';
import { JobDocuments } from '@/components/documents/JobDocuments';
import { FatigueBanner } from '@/components/fatigue/FatigueBanner';
import { JobMassCard } from '@/components/mass/JobMassCard';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { NavigateButton, NavigateToStopButton } from '@/components/tracking/NavigateButtons';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Headers';
import { Row } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { Screen } from '@/components/ui/Screen';
import { WaitBanner } from '@/components/waits/WaitBanner';
import { useSeenJobChanges } from '@/hooks/jobs/useSeenJobChanges';
import { isJobUnfinished } from '@/server/src/domain/jobs';
import { formatJobNumber } from '@/utils/jobFormat';
import type { DriverJobProps } from './DriverJobGate';
import { JobProgress } from './JobProgress';
import { JobRemovedBanner } from './JobRemovedBanner';
import { LoadCard } from './LoadCard';
import { RouteStops } from './RouteStops';
import { StatusTransition } from './StatusTransition';
import { StepButton } from './StepButton';

export function JobDetailScreen({ job, shift }: DriverJobProps): ReactNode {
  const changes = useSeenJobChanges(job);
  const isWorkable = isJobUnfinished(job) && job.driverId === shift.driverId;

  const stepActions = (
    <Row>
      <NavigateButton job={job} flex={1} />
      <StepButton flex={1} job={job} shift={shift} />
    </Row>
  );
  const receiptButton = job.status === 'completed' && (
    <Button
      icon="receipt-outline"
      label="View receipt"
      onPress={() => router.push(`/driver/history/${job.id}`)}
    />
  );

  return (
    <Screen
      header={<StackHeader title={formatJobNumber(job)} subtitle={job.customer} />}
      footer={isWorkable ? stepActions : receiptButton}
    >
      <StatusTransition status={job.status}>
        <JobProgress status={job.status} />
      </StatusTransition>
      <SyncBanner />
      <FatigueBanner />
      <JobRemovedBanner job={job} />
      {isWorkable && changes.length > 0 && (
        <Banner
          tone="warning"
          icon="create-outline"
          title="Changed by your allocator"
          message={changes.join('\n')}
        />
      )}
      <WaitBanner job={job} />
      <Card>
        <RouteStops
          job={job}
          renderTrailing={(stop) => <NavigateToStopButton job={job} stop={stop} />}
        />
      </Card>
      <LoadCard job={job} />
      <CorrectionButton job={job} />
      <JobMassCard job={job} shift={shift} />
      <JobDocuments job={job} />
      <LinkCard
        icon="megaphone-outline"
        tone="warning"
        title="Report a problem"
        onPress={() => router.push(`/driver/problem?jobId=${job.id}`)}
      />
    </Screen>
  );
}
