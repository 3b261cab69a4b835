import type { ReactNode } from 'react';
import { ShiftHistoryCard } from '@/components/history/ShiftHistoryCard';
import { PagedList } from '@/components/reports/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { usePagedRows } from '@/hooks/reports/usePagedRows';
import { useReportRefresh } from '@/hooks/reports/useReportRefresh';
import { useSession } from '@/hooks/session/useSession';
import { listShiftHistory } from '@/services/api/generated/api';

export default function HistoryRoute(): ReactNode {
  const { api } = useSession();
  useReportRefresh();
  const shifts = usePagedRows({
    queryKey: ['report', 'shiftHistory'],
    fetchPage: (cursor) => listShiftHistory({ cursor }, api),
  });
  return (
    <Screen scrollable={false} header={<StackHeader title="My history" />}>
      <PagedList
        source={shifts}
        renderRow={(shift) => <ShiftHistoryCard shift={shift} />}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title="No shifts yet"
            message="Your shifts and loads appear here after your first pre-start."
          />
        }
      />
    </Screen>
  );
}
