import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { renderReportItem } from '@/components/reports/ReportCard';
import { buildMassItem } from '@/components/reports/reportItems';
import { ReportScreen } from '@/components/reports/ReportScreen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FigureTile } from '@/components/ui/FigureTile';
import { Row } from '@/components/ui/Layout';
import { useInstantFormatter } from '@/hooks/reports/useInstantFormatter';
import { usePagedRows } from '@/hooks/reports/usePagedRows';
import { useReportRange } from '@/hooks/reports/useReportRange';
import { useSession } from '@/hooks/session/useSession';
import { getMassSummary, listMassRows } from '@/services/api/generated/api';
import type { ListMassRowsShow } from '@/services/api/generated/api.schemas';
import { formatNumber } from '@/utils/textFormat';

const SHOW_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'exceptions', label: 'Over limit only' },
] as const;

export default function MassRegisterRoute(): ReactNode {
  const { api } = useSession();
  const formatInstant = useInstantFormatter();
  const [range, setRange] = useReportRange();
  const [show, setShow] = useState<ListMassRowsShow>('all');
  const filter = { ...range, show };

  const summary = useQuery({
    queryKey: ['report', 'massSummary', range],
    queryFn: () => getMassSummary(range, api),
  });
  const records = usePagedRows({
    queryKey: ['report', 'massRows', filter],
    fetchPage: (cursor) => listMassRows({ ...filter, cursor }, api),
  });

  return (
    <ReportScreen
      reportName="mass"
      subject={show === 'all' ? undefined : 'Over limit only'}
      filter={filter}
      onRangeChange={setRange}
      summary={summary}
      renderSummary={({ recordCount, overLimitCount }) =>
        recordCount > 0 && (
          <>
            <Row gap="sm">
              <FigureTile icon="speedometer" label="Weighings" value={formatNumber(recordCount)} />
              <FigureTile
                icon={overLimitCount > 0 ? 'alert-circle' : 'checkmark-circle'}
                tone={overLimitCount > 0 ? 'danger' : 'success'}
                label="Over a limit"
                value={formatNumber(overLimitCount)}
              />
            </Row>
            <ChipGroup label="Show" options={SHOW_OPTIONS} value={show} onChange={setShow} />
          </>
        )
      }
      source={{ ...records, rows: records.rows?.map((row) => buildMassItem(row, formatInstant)) }}
      renderRow={renderReportItem}
      emptyTitle={show === 'all' ? 'No weighings' : 'Nothing over a limit'}
    />
  );
}
