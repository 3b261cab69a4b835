import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useJobRoute } from '@/hooks/jobs/useJobRoute';
import { useRecord } from '@/hooks/sync/useRecords';
import { getDocketNo } from '@/server/src/domain/captures';
import type { Job } from '@/services/api/generated/api.schemas';
import { formatJobNumber, formatLoad, formatRoute } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';
import { JobStatusBadge } from './JobStatusBadge';

/** A job in an allocator's list. */
export function JobListCard({ job, onPress }: { job: Job; onPress: () => void }): ReactNode {
  const route = useJobRoute(job);
  const driver = useRecord('users', job.driverId);
  return (
    <Card padding="md" gap="xxs" onPress={onPress}>
      <Row>
        <Text grow variant="overline" color="muted" numberOfLines={1}>
          {joinDetails(formatJobNumber(job), job.customer)}
        </Text>
        <JobStatusBadge job={job} />
      </Row>
      <Text variant="item">{formatRoute(route)}</Text>
      <Text color="muted">
        {joinDetails(driver?.name ?? 'Unassigned', formatLoad(job), getDocketNo(job))}
      </Text>
    </Card>
  );
}
