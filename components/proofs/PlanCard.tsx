import type { ReactNode } from 'react';
import { RouteStops } from '@/components/jobs/RouteStops';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { useRecord } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import { hasUnseenChanges, isJobUnfinished } from '@/server/src/domain/jobs';
import { formatMeasurement } from '@/server/src/domain/quantities';
import type { Job } from '@/services/api/generated/api.schemas';
import { formatDay } from '@/utils/dateFormat';
import { formatRequirements } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';

export function PlanCard({ job }: { job: Job }): ReactNode {
  const today = useToday();
  const driver = useRecord('users', job.driverId);
  const project = useRecord('projects', job.projectId);
  const isUnfinished = isJobUnfinished(job);
  const seenText = hasUnseenChanges(job) ? 'not seen yet' : 'seen';

  return (
    <Card>
      <RouteStops job={job} />
      <Divider />
      {job.loadLines.map(({ id, product, plannedQty, unit }) => (
        <DetailRow
          key={id}
          label={product}
          value={formatMeasurement({ quantity: plannedQty, unit })}
        />
      ))}
      <DetailRow label="Customer" value={job.customer} />
      {project && <DetailRow label="Project" value={project.name} />}
      <DetailRow label="Day" value={formatDay(job.serviceDate, today)} />
      <DetailRow
        label="Assigned to"
        value={driver ? joinDetails(driver.name, isUnfinished && seenText) : 'Nobody yet'}
      />
      {isUnfinished && <Text color="muted">{formatRequirements(job.requires)}</Text>}
      {job.notes !== '' && (
        <>
          <Divider />
          <Text>{job.notes}</Text>
        </>
      )}
    </Card>
  );
}
