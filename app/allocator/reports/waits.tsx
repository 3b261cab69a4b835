import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { renderReportItem } from '@/components/reports/ReportCard';
import { buildWaitGroupItems, buildWaitItem } from '@/components/reports/reportItems';
import { ReportScreen } from '@/components/reports/ReportScreen';
import { WaitTotals } from '@/components/reports/WaitTotals';
import { useInstantFormatter } from '@/hooks/reports/useInstantFormatter';
import { usePagedRows } from '@/hooks/reports/usePagedRows';
import { useReportRange } from '@/hooks/reports/useReportRange';
import { useSession } from '@/hooks/session/useSession';
import { getWaitSummary, listWaitRows } from '@/services/api/generated/api';

/** Lists the locations or, with `locationId`, the waits at that one `subject`. */
export default function WaitReportRoute(): ReactNode {
  const { locationId, subject } = useLocalSearchParams<{ locationId?: string; subject?: string }>();
  const { api } = useSession();
  const formatInstant = useInstantFormatter();
  const [range, setRange] = useReportRange();
  const filter = { ...range, locationId };

  const summary = useQuery({
    queryKey: ['report', 'waitSummary', filter],
    queryFn: () => getWaitSummary(filter, api),
  });
  const waits = usePagedRows({
    queryKey: ['report', 'waitRows', filter],
    fetchPage: (cursor) => listWaitRows({ ...filter, cursor }, api),
    enabled: locationId !== undefined,
  });
  const source = locationId
    ? { ...waits, rows: waits.rows?.map((wait) => buildWaitItem(wait, formatInstant)) }
    : { rows: summary.data && buildWaitGroupItems(summary.data.locations, range) };

  return (
    <ReportScreen
      reportName="waits"
      subject={subject}
      filter={filter}
      onRangeChange={setRange}
      summary={summary}
      renderSummary={(totals) =>
        totals.waitCount > 0 && <WaitTotals summary={totals} range={range} />
      }
      source={source}
      renderRow={renderReportItem}
      emptyTitle="No waiting time"
    />
  );
}
