import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RouteStops } from '@/components/jobs/RouteStops';
import { StatusTransition } from '@/components/jobs/StatusTransition';
import { StepButton } from '@/components/jobs/StepButton';
import { StartShiftButton } from '@/components/shifts/StartShiftButton';
import { NavigateButton } from '@/components/tracking/NavigateButtons';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { JOB_STATUS_BADGES } from '@/constants/jobLabels';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import type { Job } from '@/services/api/generated/api.schemas';
import { formatJobNumber, formatLoad } from '@/utils/jobFormat';
import { ChangedBadge } from './ChangedBadge';

export function CurrentJobCard({
  job,
  sequenceNumber,
}: {
  job: Job;
  sequenceNumber: number;
}): ReactNode {
  const shift = useActiveShift();
  return (
    <Card variant="hero">
      <Touchable onPress={() => router.push(`/driver/jobs/${job.id}`)}>
        <Column>
          <Row gap="sm">
            <Text grow variant="overline">
              Job {sequenceNumber} · {formatJobNumber(job)}
            </Text>
            <ChangedBadge job={job} />
            <StatusTransition status={job.status}>
              <Badge
                tone={job.status === 'planned' ? 'info' : 'accent'}
                label={JOB_STATUS_BADGES[job.status].label}
              />
            </StatusTransition>
          </Row>
          <RouteStops job={job} nameVariant="subtitle" />
          <Divider />
          <Row gap="sm">
            <Icon name="cube-outline" color="muted" />
            <Text grow color="muted">
              {formatLoad(job)}
            </Text>
            <Text grow color="muted" align="right" numberOfLines={2}>
              {job.customer}
            </Text>
            <Icon name="chevron-forward" color="muted" />
          </Row>
          {job.notes !== '' && (
            <Row gap="sm" align="flex-start">
              <Icon name="information-circle-outline" color="muted" />
              <Text grow numberOfLines={3}>
                {job.notes}
              </Text>
            </Row>
          )}
        </Column>
      </Touchable>
      {shift ? (
        <Row>
          <NavigateButton job={job} flex={1} />
          <StepButton flex={1} variant="accent" job={job} shift={shift} />
        </Row>
      ) : (
        <StartShiftButton variant="accent" />
      )}
    </Card>
  );
}
