import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { JOB_STATUS_BADGES } from '@/constants/jobLabels';
import { useJobRoute } from '@/hooks/jobs/useJobRoute';
import { useTimeZone } from '@/hooks/session/useAccount';
import { getDocketNo } from '@/server/src/domain/captures';
import type { Job } from '@/services/api/generated/api.schemas';
import { formatTime } from '@/utils/dateFormat';
import { formatLoad, formatRoute, formatWindow } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';
import { ChangedBadge } from './ChangedBadge';

export function RunJobCard({
  job,
  sequenceNumber,
}: {
  job: Job;
  sequenceNumber: number;
}): ReactNode {
  const route = useJobRoute(job);
  const timeZone = useTimeZone();
  const { completedAt } = job;
  const isChanged = !completedAt && job.changedFields.length > 0;
  const addresses = [route.origin?.address, route.destination?.address].filter(Boolean).join(' → ');
  const docketNo = getDocketNo(job);
  const load = joinDetails(formatLoad(job), docketNo !== null && `Docket ${docketNo}`);
  const time = completedAt ? formatTime(completedAt, timeZone) : formatWindow(job, timeZone);

  return (
    <Card
      padding="md"
      variant={isChanged ? 'flagged' : 'plain'}
      onPress={() => router.push(`/driver/jobs/${job.id}`)}
    >
      <Row>
        {completedAt ? (
          <Tile tone="success" icon="checkmark" />
        ) : (
          <Tile tone={isChanged ? 'warning' : 'primary'} text={String(sequenceNumber)} />
        )}
        <Column grow gap="xxs">
          <Text variant="item">{formatRoute(route)}</Text>
          <Text variant="caption" color="muted">
            {completedAt || addresses === '' ? load : addresses}
          </Text>
          <Row gap="sm">
            <Text grow variant="caption">
              {joinDetails(JOB_STATUS_BADGES[job.status].label, time)}
            </Text>
            {!completedAt && <ChangedBadge job={job} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
