import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/ItemRow';
import { Text } from '@/components/ui/Text';
import { ALERT_KIND_LABELS, ALERT_PRIORITY_BADGES } from '@/constants/alertLabels';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useRecord } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import type { Alert } from '@/services/api/generated/api.schemas';
import { formatDayAndTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/textFormat';

const RESOLVED_BADGE: BadgeProps = { label: 'Resolved', tone: 'success' };

export function AlertCard({ alert, onPress }: { alert: Alert; onPress?: () => void }): ReactNode {
  const driver = useRecord('users', alert.driverId);
  const vehicle = useRecord('vehicles', alert.vehicleId);
  const time = formatDayAndTime(alert.createdAt, useTimeZone(), useToday());
  const badge = alert.resolvedAt ? RESOLVED_BADGE : ALERT_PRIORITY_BADGES[alert.priority];

  return (
    <Card padding="md" gap="sm" onPress={onPress}>
      <ItemRow
        {...ALERT_KIND_LABELS[alert.kind]}
        tone={badge.tone}
        detail={joinDetails(driver?.name, vehicle?.rego, time)}
        trailing={<Badge {...badge} />}
      />
      <Text numberOfLines={onPress ? 3 : undefined}>{alert.detail}</Text>
    </Card>
  );
}
