import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReportScreen } from '@/components/reports/ReportScreen';
import { WorkTotals } from '@/components/reports/WorkTotals';
import { WorkWeekCard } from '@/components/reports/WorkWeekCard';
import { useReportRange } from '@/hooks/reports/useReportRange';
import { useSession } from '@/hooks/session/useSession';
import { useRecord } from '@/hooks/sync/useRecords';
import { listWorkWeeks } from '@/services/api/generated/api';

export default function DriverWorkRestRoute(): ReactNode {
  const { driverId } = useLocalSearchParams<{ driverId: string }>();
  const { api } = useSession();
  const driver = useRecord('users', driverId);
  const [range, setRange] = useReportRange();
  const filter = { ...range, driverId };
  const summary = useQuery({
    queryKey: ['report', 'workWeeks', filter],
    queryFn: () => listWorkWeeks(filter, api),
  });
  return (
    <ReportScreen
      reportName="work-rest"
      subject={driver?.name}
      filter={filter}
      onRangeChange={setRange}
      summary={summary}
      renderSummary={(weeks) => <WorkTotals parts={weeks} />}
      source={{ rows: summary.data?.map((week) => ({ ...week, id: week.from })) }}
      renderRow={(week) => <WorkWeekCard week={week} />}
      emptyTitle="No shifts"
    />
  );
}
