import type { ReactNode } from 'react';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useSeenJobChanges } from '@/hooks/jobs/useSeenJobChanges';
import { isJobUnfinished } from '@/server/src/domain/jobs';
import { formatJobNumber } from '@/utils/jobFormat';
import type { DriverJobProps } from './DriverJobGate';
import { JobProgress } from './JobProgress';
import { JobRemovedBanner } from './JobRemovedBanner';
import { LoadCard } from './LoadCard';
import { RouteStops } from './RouteStops';
import { StepButton } from './StepButton';

export function JobDetailScreen({ job, shift }: DriverJobProps): ReactNode {
  const changes = useSeenJobChanges(job);
  const isWorkable = isJobUnfinished(job) && job.driverId === shift.driverId;

  return (
    <Screen
      header={<StackHeader title={formatJobNumber(job)} subtitle={job.customer} />}
      footer={isWorkable && <StepButton job={job} shift={shift} />}
    >
      <JobProgress status={job.status} />
      <SyncBanner />
      <JobRemovedBanner job={job} />
      {isWorkable && changes.length > 0 && (
        <Banner
          tone="warning"
          icon="create-outline"
          title="Changed by your allocator"
          message={changes.join('\n')}
        />
      )}
      <Card>
        <RouteStops job={job} />
      </Card>
      <LoadCard job={job} />
    </Screen>
  );
}
