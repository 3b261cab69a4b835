import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { JOB_STOP_LABELS } from '@/constants/jobLabels';
import { STOP_QUANTITY_LABELS } from '@/constants/reportLabels';
import {
  getStopDocketNo,
  summariseLoadLines,
  type LoadLineSummary,
} from '@/server/src/domain/captures';
import { JOB_STOPS, type JobStop } from '@/server/src/domain/jobs';
import { formatMeasurement } from '@/server/src/domain/quantities';
import type { Job } from '@/services/api/generated/api.schemas';
import { describeVariance } from '@/services/reports/receipt';
import { joinDetails } from '@/utils/textFormat';
import { ReceiptSection } from './ReceiptSection';

/** A null `loadLineId` stands for the docket number. */
function markCorrected(label: string, job: Job, stop: JobStop, loadLineId: string | null): string {
  const isCorrected = job.corrections.some(
    (correction) => correction.stop === stop && correction.loadLineId === loadLineId,
  );
  return joinDetails(label, isCorrected && 'corrected');
}

function DocketRows({ job }: { job: Job }): ReactNode {
  return JOB_STOPS.map((stop) => {
    const docketNo = getStopDocketNo(job, stop);
    const label = markCorrected(`${JOB_STOP_LABELS[stop]} docket`, job, stop, null);
    return docketNo !== null && <DetailRow key={stop} label={label} value={docketNo} />;
  });
}

function QuantityRows({ job, line }: { job: Job; line: LoadLineSummary }): ReactNode {
  return JOB_STOPS.map((stop) => {
    const quantity = line[stop];
    const label = markCorrected(STOP_QUANTITY_LABELS[stop], job, stop, line.id);
    return quantity && <DetailRow key={stop} label={label} value={formatMeasurement(quantity)} />;
  });
}

/** One section for each load line. The job's dockets follow the last line's quantities. */
export function QuantitySections({ job }: { job: Job }): ReactNode {
  const lines = summariseLoadLines(job);
  return lines.map((line) => {
    const variance = describeVariance(line);
    return (
      <ReceiptSection key={line.id} title={line.product}>
        {line.planned && !line.drop && (
          <DetailRow label="Planned load" value={formatMeasurement(line.planned)} />
        )}
        <QuantityRows job={job} line={line} />
        {line === lines.at(-1) && <DocketRows job={job} />}
        {variance !== null && <Banner tone="warning" icon="warning-outline" title={variance} />}
      </ReceiptSection>
    );
  });
}
