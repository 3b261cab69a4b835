import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/ItemRow';
import { Text } from '@/components/ui/Text';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useToday } from '@/hooks/useClock';
import type { VehicleFault } from '@/server/src/domain/vehicles';
import { formatTimeAndDay } from '@/utils/fatigueFormat';
import { formatCount } from '@/utils/textFormat';

export function VehicleFaultsCard({ faults }: { faults: VehicleFault[] }): ReactNode {
  const timeZone = useTimeZone();
  const today = useToday();
  if (faults.length === 0) {
    return (
      <Card padding="md">
        <ItemRow icon="construct-outline" tone="success" title="No open faults" />
      </Card>
    );
  }
  return (
    <Card variant="flagged" padding="md">
      <Text role="heading" variant="section">
        {formatCount(faults.length, 'open fault')}
      </Text>
      {faults.map(({ prompt, critical, reportedAt }, index) => (
        <ItemRow
          key={index}
          icon="construct-outline"
          tone={critical ? 'danger' : 'warning'}
          title={prompt}
          detail={`${critical ? 'Critical' : 'Minor'} · failed at ${formatTimeAndDay(reportedAt, timeZone, today)}`}
        />
      ))}
    </Card>
  );
}
