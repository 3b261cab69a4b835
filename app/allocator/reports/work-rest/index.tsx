import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { renderReportItem } from '@/components/reports/ReportCard';
import { buildDriverWorkItem } from '@/components/reports/reportItems';
import { ReportScreen } from '@/components/reports/ReportScreen';
import { WorkTotals } from '@/components/reports/WorkTotals';
import { useReportRange } from '@/hooks/reports/useReportRange';
import { useSession } from '@/hooks/session/useSession';
import { getWorkRestSummary } from '@/services/api/generated/api';

export default function WorkRestReportRoute(): ReactNode {
  const { api } = useSession();
  const [range, setRange] = useReportRange();
  const summary = useQuery({
    queryKey: ['report', 'workRestSummary', range],
    queryFn: () => getWorkRestSummary(range, api),
  });
  return (
    <ReportScreen
      reportName="work-rest"
      filter={range}
      onRangeChange={setRange}
      summary={summary}
      renderSummary={(drivers) => <WorkTotals parts={drivers} />}
      source={{ rows: summary.data?.map((driver) => buildDriverWorkItem(driver, range)) }}
      renderRow={renderReportItem}
      emptyTitle="No shifts"
    />
  );
}
