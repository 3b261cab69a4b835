import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useRecordList } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import type { VehicleFault } from '@/server/src/domain/vehicles';
import { formatDayAndTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/textFormat';

/** Each fault opens its alert, where it is cleared. */
export function VehicleFaults({ faults }: { faults: VehicleFault[] }): ReactNode {
  const alerts = useRecordList('alerts');
  const timeZone = useTimeZone();
  const today = useToday();

  return faults.map(({ checklistResultId, prompt, critical, reportedAt }, index) => {
    const alert = alerts.find((candidate) => candidate.checklistResultId === checklistResultId);
    return (
      <Banner
        key={index}
        tone={critical ? 'danger' : 'warning'}
        icon="construct-outline"
        title={joinDetails(
          critical ? 'Out of service' : 'Minor fault',
          formatDayAndTime(reportedAt, timeZone, today),
        )}
        message={`Failed: ${prompt}`}
        onPress={alert && (() => router.push(`/allocator/alerts/${alert.id}`))}
      />
    );
  });
}
