import { memo, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Text } from '@/components/ui/Text';
import { useDriverPosition } from '@/hooks/board/useDriverPosition';
import { useDriverWarning } from '@/hooks/board/useDriverWarning';
import { useRestSummary } from '@/hooks/fatigue/useRestSummary';
import { useRecords } from '@/hooks/sync/useRecords';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useNow } from '@/hooks/useClock';
import { isJobInProgress } from '@/server/src/domain/jobs';
import { countRunJobs, type BoardDriver } from '@/services/board/board';
import { describeDriverStop, getDriverStatus } from '@/services/board/driverStatus';
import { formatPositionAge } from '@/utils/positionFormat';
import { openRun } from '@/utils/runNavigation';
import { capitaliseFirstLetter, formatCount, joinDetails } from '@/utils/textFormat';

/** A driver's day so far. It subscribes to that driver's position alone. */
export const DriverCard = memo(function DriverCard({ driver }: { driver: BoardDriver }): ReactNode {
  const { id, name, rego, shift, run } = driver;
  const position = useDriverPosition(id);
  const now = useNow();
  const restSummary = useRestSummary(id);
  const warning = useDriverWarning(driver);
  const stop = useRecords((records) => describeDriverStop(records, driver));
  // While this phone is offline, an old position says nothing about the driver's signal.
  const livePosition = useSyncStatus('isServerReachable') ? position : undefined;
  const { kind, ...badge } = getDriverStatus(driver, livePosition, now);
  // A warning replaces the status badge, so a wait or a lost signal moves to the detail line.
  const statusText = warning !== null && kind !== 'onShift' && badge.label.toLowerCase();
  const detail = capitaliseFirstLetter(joinDetails(rego, statusText, stop));
  const jobCount = countRunJobs(run);
  const completedCount = run.completedJobs.length;
  const progress =
    jobCount > 0 ? `${completedCount} of ${formatCount(jobCount, 'load')}` : 'No loads today';

  return (
    <Card padding="md" gap="sm" onPress={() => openRun(id)}>
      <Row>
        <Avatar name={name} tone={shift ? 'primary' : 'neutral'} />
        <Column grow gap="xxs">
          <Row gap="sm">
            <Text grow variant="item" numberOfLines={2}>
              {name}
            </Text>
            {warning ? <Badge tone="danger" label={warning} /> : <Badge {...badge} />}
          </Row>
          {detail !== '' && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </Column>
      </Row>
      {jobCount > 0 && (
        <SegmentedProgress
          label="Loads completed"
          segmentCount={jobCount}
          completedCount={completedCount}
          hasCurrent={run.unfinishedJobs.some(isJobInProgress)}
        />
      )}
      <Row gap="sm">
        <Text grow variant="caption" color="muted">
          {joinDetails(progress, restSummary)}
        </Text>
        {shift && (
          <Text variant="caption" color="muted">
            {position ? formatPositionAge(position.at, now) : 'No position'}
          </Text>
        )}
      </Row>
    </Card>
  );
});
