import type { ReactNode } from 'react';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ItemRow } from '@/components/ui/ItemRow';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ALERT_KIND_LABELS, ALERT_PRIORITY_BADGES } from '@/constants/alertLabels';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useRecord } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import type { Alert } from '@/services/api/generated/api.schemas';
import { formatDayAndTime } from '@/utils/dateFormat';
import { formatCount, joinDetails } from '@/utils/textFormat';

const RESOLVED_BADGE: BadgeProps = { label: 'Resolved', tone: 'success' };

/** With `onPress` it is an inbox row; without, it shows the whole text and the photos. */
export function AlertCard({ alert, onPress }: { alert: Alert; onPress?: () => void }): ReactNode {
  const driver = useRecord('users', alert.driverId);
  const vehicle = useRecord('vehicles', alert.vehicleId);
  const time = formatDayAndTime(alert.createdAt, useTimeZone(), useToday());
  const badge = alert.resolvedAt ? RESOLVED_BADGE : ALERT_PRIORITY_BADGES[alert.priority];
  const photoCount = alert.photoUrls.length;

  return (
    <Card padding="md" gap="sm" onPress={onPress}>
      <ItemRow
        {...ALERT_KIND_LABELS[alert.kind]}
        tone={badge.tone}
        detail={joinDetails(driver?.name, vehicle?.rego, time)}
        trailing={<Badge {...badge} />}
      />
      <Text numberOfLines={onPress ? 3 : undefined}>{alert.detail}</Text>
      {photoCount > 0 && !onPress && <PhotoGrid label="Photo" urls={alert.photoUrls} />}
      {photoCount > 0 && onPress && (
        <Row gap="xs">
          <Icon name="camera-outline" size="sm" color="muted" />
          <Text variant="caption" color="muted">
            {formatCount(photoCount, 'photo')}
          </Text>
        </Row>
      )}
    </Card>
  );
}
