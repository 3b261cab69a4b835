import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LoadTotals } from '@/components/reports/LoadTotals';
import { renderReportItem } from '@/components/reports/ReportCard';
import { buildLoadGroupItem, buildLoadItem } from '@/components/reports/reportItems';
import { ReportScreen } from '@/components/reports/ReportScreen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useInstantFormatter } from '@/hooks/reports/useInstantFormatter';
import { usePagedRows } from '@/hooks/reports/usePagedRows';
import { useReportRange } from '@/hooks/reports/useReportRange';
import { useSession } from '@/hooks/session/useSession';
import { getLoadSummary, listLoadRows } from '@/services/api/generated/api';

const GROUPINGS = [
  { value: 'customer', label: 'Customers' },
  { value: 'projectId', label: 'Projects' },
  { value: 'none', label: 'Each load' },
] as const;
type Grouping = (typeof GROUPINGS)[number]['value'];

/** With `customer` or `projectId`, lists the loads of that one `subject`. */
export default function LoadReportRoute(): ReactNode {
  const { customer, projectId, subject } = useLocalSearchParams<{
    customer?: string;
    projectId?: string;
    subject?: string;
  }>();
  const { api } = useSession();
  const formatInstant = useInstantFormatter();
  const [range, setRange] = useReportRange();
  const [grouping, setGrouping] = useState<Grouping>(subject ? 'none' : 'customer');
  const filter = { ...range, customer, projectId };

  const summary = useQuery({
    queryKey: ['report', 'loadSummary', filter],
    queryFn: () => getLoadSummary(filter, api),
  });
  const loads = usePagedRows({
    queryKey: ['report', 'loadRows', filter],
    fetchPage: (cursor) => listLoadRows({ ...filter, cursor }, api),
    enabled: grouping === 'none',
  });
  const groups = grouping === 'customer' ? summary.data?.customers : summary.data?.projects;
  const source =
    grouping === 'none'
      ? { ...loads, rows: loads.rows?.map((load) => buildLoadItem(load, formatInstant)) }
      : { rows: groups?.map((group) => buildLoadGroupItem(group, grouping, range)) };

  return (
    <ReportScreen
      reportName="loads"
      subject={subject}
      filter={filter}
      onRangeChange={setRange}
      summary={summary}
      renderSummary={(totals) =>
        totals.loadCount > 0 && (
          <>
            <LoadTotals summary={totals} range={range} />
            {!subject && (
              <ChipGroup label="Show" options={GROUPINGS} value={grouping} onChange={setGrouping} />
            )}
          </>
        )
      }
      source={source}
      renderRow={renderReportItem}
      emptyTitle="No loads delivered"
    />
  );
}
