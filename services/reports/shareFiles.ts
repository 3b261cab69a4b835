import { REPORT_LABELS } from '@/constants/reportLabels';
import type { ReportName } from '@/server/src/domain/reports';
import type { Job } from '@/services/api/generated/api.schemas';
import { FILE_TRANSFER_TIMEOUT_MS } from '@/services/api/httpClient';
import type { Session } from '@/services/session/session';
import type { DateRange } from '@/utils/dateRange';
import { formatJobNumber } from '@/utils/jobFormat';
import { buildDeliveryHtml, listCaptureSteps } from './deliveryHtml';
import type { ImageSources } from './deliverySections';

const MAX_NAME_PART_LENGTH = 40;

/** The file is in the user's cache directory, which sign-out deletes. */
function buildExportPath({ userId }: Session, nameParts: string[], extension: string): string {
  const words = nameParts.flatMap(
    (part) => part.slice(0, MAX_NAME_PART_LENGTH).match(/[\p{L}\p{N}]+/gu) ?? [],
  );
  return `${userId}/exports/${words.join('-')}.${extension}`;
}

/** Rejects when an image is neither on the phone nor reachable, so no PDF lacks a proof. */
async function loadImageSources({ media, services }: Session, job: Job): Promise<ImageSources> {
  async function loadSource(url: string, mime: string): Promise<[string, string]> {
    const base64 = await services.fileExporter.readBase64(await media.getLocalUri(url));
    return [url, `data:${mime};base64,${base64}`];
  }
  const sources = listCaptureSteps(job)
    .flatMap((step) => step.proofs)
    .flatMap(({ photoUrls, signatureUrl }) => [
      ...photoUrls.map((url) => loadSource(url, 'image/jpeg')),
      ...(signatureUrl ? [loadSource(signatureUrl, 'image/png')] : []),
    ]);
  return new Map(await Promise.all(sources));
}

export async function shareDeliveryPdf(session: Session, job: Job): Promise<void> {
  const { services, accountStore, recordsStore } = session;
  const html = buildDeliveryHtml({
    job,
    company: accountStore.getState().company,
    records: recordsStore.getState().records,
    imageSources: await loadImageSources(session, job),
    now: services.clock.now().toISOString(),
  });
  const path = buildExportPath(session, ['Delivery', formatJobNumber(job), job.customer], 'pdf');
  await services.fileExporter.sharePdf(path, html);
}

/** `subject` names the customer, project, location or driver that `filter` selects. */
export async function shareReportCsv(
  session: Session,
  reportName: ReportName,
  filter: DateRange,
  subject = '',
): Promise<void> {
  // Read as bytes, because decoding the response as text would drop its byte order mark.
  const { data } = await session.api.get<ArrayBuffer>(`/reports/${reportName}/export`, {
    params: filter,
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  const nameParts = [REPORT_LABELS[reportName].title, subject, filter.from, 'to', filter.to];
  const path = buildExportPath(session, nameParts, 'csv');
  await session.services.fileExporter.shareCsv(path, new Uint8Array(data));
}
