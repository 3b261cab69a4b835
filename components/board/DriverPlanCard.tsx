import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useRecord } from '@/hooks/sync/useRecords';
import { countRunJobs, type BoardDriver } from '@/services/board/board';
import { formatLocationName, formatWindow } from '@/utils/jobFormat';
import { openRun } from '@/utils/runNavigation';
import { formatCount, joinDetails } from '@/utils/textFormat';

/** A driver's plan for a later day. */
export function DriverPlanCard({ driver, date }: { driver: BoardDriver; date: string }): ReactNode {
  const [firstJob] = driver.run.unfinishedJobs;
  const origin = useRecord('locations', firstJob?.originId);
  const timeZone = useTimeZone();
  const jobCount = countRunJobs(driver.run);

  return (
    <Card padding="md" onPress={() => openRun(driver.id, date)}>
      <Row>
        <Avatar name={driver.name} tone={firstJob ? 'primary' : 'neutral'} />
        <Column grow gap="xxs">
          <Text variant="item" numberOfLines={2}>
            {driver.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {joinDetails(
              !driver.isAssignable && 'No longer driving',
              firstJob ? formatLocationName(origin) : 'Nothing planned',
              firstJob && formatWindow(firstJob, timeZone),
            )}
          </Text>
        </Column>
        {jobCount > 0 && (
          <Badge
            tone={driver.isAssignable ? 'info' : 'danger'}
            label={formatCount(jobCount, 'load')}
          />
        )}
      </Row>
    </Card>
  );
}
