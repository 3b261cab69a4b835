import { JOB_STOP_LABELS } from '@/constants/jobLabels';
import { WAIT_SOURCE_LABELS } from '@/constants/reportLabels';
import { summariseLoadLines, type LoadLineSummary } from '@/server/src/domain/captures';
import {
  formatMeasurement,
  formatVariance,
  type Measurement,
} from '@/server/src/domain/quantities';
import type { Job, JobStep } from '@/services/api/generated/api.schemas';
import { describeCorrection } from '@/utils/correctionFormat';
import { formatDuration, parseInZone } from '@/utils/dateFormat';
import { html, type Html } from '@/utils/html';
import { describeVariance, formatWaitTimes, listSigners, mapPhotoLabels } from './receipt';

/** Maps each media URL to a data URI. */
export type ImageSources = Map<string, string>;

const NO_VALUE = '–';
const MAX_LARGE_PHOTOS = 3;

/** Example: "9 Jan 2027, 10:52 am". */
export function formatFullInstant(instant: string, timeZone: string): string {
  const dateTime = parseInZone(instant, timeZone);
  return `${dateTime.toFormat('d LLL yyyy')}, ${dateTime.toFormat('h:mm a').toLowerCase()}`;
}

function renderTable(headers: string[], rows: (string | Html)[][]): Html {
  return html`<table>
    <thead>
      <tr>
        ${headers.map((header) => html`<th>${header}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function formatQuantityCell(measurement: Measurement | null): string {
  return measurement ? formatMeasurement(measurement) : NO_VALUE;
}

function formatVarianceCell({ variance }: LoadLineSummary): string {
  if (!variance) return NO_VALUE;
  return variance.difference.quantity === 0 ? 'None' : formatVariance(variance);
}

export function renderQuantities(job: Job): Html {
  const lines = summariseLoadLines(job);
  const rows = lines.map((line) => [
    html`<b>${line.product}</b>`,
    formatQuantityCell(line.planned),
    formatQuantityCell(line.pickup),
    html`<strong>${formatQuantityCell(line.drop)}</strong>`,
    formatVarianceCell(line),
  ]);
  const variances = lines.flatMap((line) => {
    const description = describeVariance(line);
    return description ? html`<p class="variance">${line.product} · ${description}</p>` : [];
  });
  const corrections = job.corrections.map((correction) => {
    const text = `${describeCorrection(job, correction)} (${correction.reason})`;
    return html`<p class="correction muted"><b>Corrected.</b> ${text}</p>`;
  });
  return html`<section>
    ${renderTable(['Product', 'Planned', 'Loaded', 'Delivered', 'Variance'], rows)} ${variances}
    ${corrections}
  </section>`;
}

export function renderWaits({ waitEvents }: Job, timeZone: string): Html | null {
  if (waitEvents.length === 0) return null;
  const rows = waitEvents.map((wait) => [
    JOB_STOP_LABELS[wait.stop],
    formatWaitTimes(wait, timeZone),
    WAIT_SOURCE_LABELS[wait.source],
    html`<b>${wait.minutes === null ? 'Still on site' : formatDuration(wait.minutes)}</b>`,
  ]);
  return html`<section>
    ${renderTable(['Waiting time', 'On site', 'Source', 'Duration'], rows)}
  </section>`;
}

export function renderPhotos(steps: JobStep[], imageSources: ImageSources): Html | null {
  const photos = [...mapPhotoLabels(steps)];
  if (photos.length === 0) return null;
  const figures = photos.map(
    ([url, label]) =>
      html`<figure>
        <img src="${imageSources.get(url)}" alt="" />
        <figcaption>${label}</figcaption>
      </figure>`,
  );
  return html`<section>
    <h2>Photos</h2>
    <div class="photos ${photos.length <= MAX_LARGE_PHOTOS && 'large'}">${figures}</div>
  </section>`;
}

export function renderSigners(
  steps: JobStep[],
  imageSources: ImageSources,
  timeZone: string,
): Html {
  const boxes = listSigners(steps).map(
    ({ label, name, signatureUrl, signedAt }) =>
      html`<div class="box signer">
        <div>
          <h2>${label}</h2>
          <strong>${name}</strong>
          <p class="muted">${formatFullInstant(signedAt, timeZone)}</p>
        </div>
        ${signatureUrl && html`<img src="${imageSources.get(signatureUrl)}" alt="Signature" />`}
      </div>`,
  );
  return html`<section class="columns">${boxes}</section>`;
}
