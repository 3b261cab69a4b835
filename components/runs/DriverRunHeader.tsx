import type { ReactNode } from 'react';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { useRestSummary } from '@/hooks/fatigue/useRestSummary';
import { useRecord, useRecords } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import type { User } from '@/services/api/generated/api.schemas';
import { findOpenShift } from '@/services/sync/selectors';
import { formatDay } from '@/utils/dateFormat';
import { openThread } from '@/utils/runNavigation';
import { joinDetails } from '@/utils/textFormat';

export function DriverRunHeader({ driver, date }: { driver: User; date: string }): ReactNode {
  const today = useToday();
  const shift = useRecords((records) => findOpenShift(records, driver.id));
  const vehicle = useRecord('vehicles', shift?.vehicleId);
  const restSummary = useRestSummary(driver.id);
  const shiftSummary = joinDetails(vehicle?.rego ?? 'Not signed on', restSummary);

  return (
    <StackHeader
      title={driver.name}
      subtitle={date === today ? shiftSummary : formatDay(date, today)}
      trailing={
        <IconButton
          icon="chatbubble-outline"
          label={`Message ${driver.name}`}
          onPress={() => openThread(driver.id)}
        />
      }
    />
  );
}
