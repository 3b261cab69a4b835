import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { useJobRoute } from '@/hooks/jobs/useJobRoute';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useRecord } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import { getDocketNo } from '@/server/src/domain/captures';
import type { Job } from '@/services/api/generated/api.schemas';
import { formatDay } from '@/utils/dateFormat';
import { formatJobNumber, formatLoad, formatRoute, formatWindow } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';
import { JobStatusBadge } from './JobStatusBadge';

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size="sm" color="muted" />
      <Text grow color="muted" numberOfLines={2}>
        {text}
      </Text>
    </Row>
  );
}

/** A job in an allocator's list. */
export function JobListCard({ job, onPress }: { job: Job; onPress: () => void }): ReactNode {
  const route = useJobRoute(job);
  const driver = useRecord('users', job.driverId);
  const vehicle = useRecord('vehicles', job.steps.at(-1)?.vehicleId);
  const day = formatDay(job.serviceDate, useToday());
  const windowText = formatWindow(job, useTimeZone());
  const docketNo = getDocketNo(job);

  return (
    <Card padding="md" gap="xs" onPress={onPress}>
      <Row>
        <Text grow variant="overline" color="muted" numberOfLines={1}>
          {joinDetails(formatJobNumber(job), job.customer)}
        </Text>
        {job.jobNumber === null ? (
          <Badge tone="warning" icon="cloud-upload-outline" label="Waiting to sync" />
        ) : (
          <JobStatusBadge job={job} />
        )}
      </Row>
      <Text variant="item" numberOfLines={2}>
        {formatRoute(route)}
      </Text>
      <DetailLine
        icon="cube-outline"
        text={joinDetails(formatLoad(job), docketNo && `docket ${docketNo}`)}
      />
      <DetailLine
        icon="person-outline"
        text={joinDetails(
          driver?.name ?? 'Unassigned',
          vehicle?.rego,
          job.source === 'driver' && 'added by driver',
        )}
      />
      <DetailLine icon="time-outline" text={joinDetails(day, windowText)} />
    </Card>
  );
}
