import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { renderReportItem } from '@/components/reports/ReportCard';
import { buildChecklistItem } from '@/components/reports/reportItems';
import { ReportScreen } from '@/components/reports/ReportScreen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FigureTile } from '@/components/ui/FigureTile';
import { Row } from '@/components/ui/Layout';
import { useInstantFormatter } from '@/hooks/reports/useInstantFormatter';
import { usePagedRows } from '@/hooks/reports/usePagedRows';
import { useReportRange } from '@/hooks/reports/useReportRange';
import { useSession } from '@/hooks/session/useSession';
import { getChecklistSummary, listChecklistRows } from '@/services/api/generated/api';
import type { ListChecklistRowsShow } from '@/services/api/generated/api.schemas';
import { formatNumber } from '@/utils/textFormat';

const SHOW_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'exceptions', label: 'Faults only' },
] as const;

export default function ChecklistRegisterRoute(): ReactNode {
  const { api } = useSession();
  const formatInstant = useInstantFormatter();
  const [range, setRange] = useReportRange();
  const [show, setShow] = useState<ListChecklistRowsShow>('all');
  const filter = { ...range, show };

  const summary = useQuery({
    queryKey: ['report', 'checklistSummary', range],
    queryFn: () => getChecklistSummary(range, api),
  });
  const results = usePagedRows({
    queryKey: ['report', 'checklistRows', filter],
    fetchPage: (cursor) => listChecklistRows({ ...filter, cursor }, api),
  });

  return (
    <ReportScreen
      reportName="checklists"
      subject={show === 'all' ? undefined : 'Faults only'}
      filter={filter}
      onRangeChange={setRange}
      summary={summary}
      renderSummary={({ resultCount, faultCount, unclearedCount }) =>
        resultCount > 0 && (
          <>
            <Row gap="sm">
              <FigureTile icon="clipboard" label="Done" value={formatNumber(resultCount)} />
              <FigureTile
                icon="warning"
                tone="warning"
                label="With faults"
                value={formatNumber(faultCount)}
              />
              <FigureTile
                icon={unclearedCount > 0 ? 'alert-circle' : 'checkmark-circle'}
                tone={unclearedCount > 0 ? 'danger' : 'success'}
                label="Not cleared"
                value={formatNumber(unclearedCount)}
              />
            </Row>
            <ChipGroup label="Show" options={SHOW_OPTIONS} value={show} onChange={setShow} />
          </>
        )
      }
      source={{
        ...results,
        rows: results.rows?.map((row) => buildChecklistItem(row, formatInstant)),
      }}
      renderRow={renderReportItem}
      emptyTitle={show === 'all' ? 'No checklists' : 'No faults'}
    />
  );
}
