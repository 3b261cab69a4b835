import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { TabHeader } from '@/components/ui/Headers';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useToday } from '@/hooks/useClock';
import { sumDeliveredTonnes } from '@/server/src/domain/reports';
import { countRunJobs, type Board } from '@/services/board/board';
import { formatDay } from '@/utils/dateFormat';
import { formatCount, formatNumber, joinDetails } from '@/utils/textFormat';

function ConnectionBadge(): ReactNode {
  const isServerReachable = useSyncStatus('isServerReachable');
  const isLive = useSyncStatus('isLive');
  if (!isServerReachable)
    return <Badge tone="warning" icon="cloud-offline-outline" label="Offline" />;
  return isLive ? (
    <Badge tone="success" icon="radio-button-on" label="Live" />
  ) : (
    <Badge tone="neutral" icon="sync-outline" label="Connecting" />
  );
}

export function BoardHeader({ board, date }: { board: Board; date: string }): ReactNode {
  const today = useToday();
  const completedJobs = board.drivers.flatMap(({ run }) => run.completedJobs);
  const jobCount = board.drivers.reduce(
    (total, { run }) => total + countRunJobs(run),
    board.unassignedJobs.length,
  );
  const loadCountText = formatCount(jobCount, 'load');
  const tonnes = sumDeliveredTonnes(completedJobs);
  const subtitle = joinDetails(
    formatDay(date, today),
    jobCount > 0 &&
      (date === today
        ? `${formatNumber(completedJobs.length)} of ${loadCountText}`
        : `${loadCountText} planned`),
    tonnes > 0 && `${formatNumber(tonnes)} t`,
  );
  return <TabHeader title="Board" subtitle={subtitle} trailing={<ConnectionBadge />} />;
}
