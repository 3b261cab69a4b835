import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { DateRangeField } from '@/components/ui/DateRangeField';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { REPORT_LABELS } from '@/constants/reportLabels';
import type { RowSource } from '@/hooks/reports/usePagedRows';
import { useReportRefresh } from '@/hooks/reports/useReportRefresh';
import { useSession } from '@/hooks/session/useSession';
import type { ReportName } from '@/server/src/domain/reports';
import { describeError } from '@/services/api/errors';
import { shareReportCsv } from '@/services/reports/shareFiles';
import type { DateRange } from '@/utils/dateRange';
import { showToast } from '@/utils/toast';
import { PagedList } from './PagedList';

interface ReportScreenProps<Summary, Row> {
  reportName: ReportName;
  /** The customer, project, location or driver that `filter` selects. */
  subject?: string;
  /** The query of the export: the range, and whatever else narrows the report. */
  filter: DateRange;
  onRangeChange: (range: DateRange) => void;
  summary: UseQueryResult<Summary>;
  renderSummary: (summary: Summary) => ReactNode;
  /** Rows that come with the summary need no paging fields. */
  source: Partial<RowSource<Row>>;
  renderRow: (row: Row) => ReactNode;
  emptyTitle: string;
}

/** A report's date range, totals and rows, with its CSV export as the main action. */
export function ReportScreen<Summary, Row extends { id: string }>({
  reportName,
  subject,
  filter,
  onRangeChange,
  summary,
  renderSummary,
  source,
  renderRow,
  emptyTitle,
}: ReportScreenProps<Summary, Row>): ReactNode {
  const session = useSession();
  useReportRefresh();
  const { title, icon } = REPORT_LABELS[reportName];
  const { mutate: exportCsv, isPending } = useMutation({
    mutationFn: () => shareReportCsv(session, reportName, filter, subject),
    onError: (error) => showToast('danger', "Couldn't export the report", describeError(error)),
  });
  const summarySource: RowSource<Row> = {
    rows: undefined,
    error: summary.error,
    retry: () => session.queryClient.refetchQueries({ queryKey: ['report'], type: 'active' }),
  };

  return (
    <Screen
      scrollable={false}
      header={<StackHeader title={title} subtitle={subject} />}
      footer={
        <Button icon="share-outline" label="Export CSV" isBusy={isPending} onPress={exportCsv} />
      }
    >
      <PagedList
        source={summary.data ? { ...summarySource, ...source } : summarySource}
        renderRow={renderRow}
        header={
          <>
            <SyncBanner />
            <DateRangeField value={filter} onChange={onRangeChange} />
            {summary.data && renderSummary(summary.data)}
          </>
        }
        emptyState={<EmptyState icon={icon} title={emptyTitle} message="Try other dates." />}
      />
    </Screen>
  );
}
