import { JOB_STEP_LABELS, JOB_STOP_LABELS } from '@/constants/jobLabels';
import { getDocketNo } from '@/server/src/domain/captures';
import { JOB_STOPS, type JobStop } from '@/server/src/domain/jobs';
import { CAPTURE_STEP_KINDS, findStep, getStopLocationId } from '@/server/src/domain/jobSteps';
import { formatKg } from '@/server/src/domain/mass';
import type { Company, Job, JobStep } from '@/services/api/generated/api.schemas';
import type { Records } from '@/services/sync/records';
import { html, type Html } from '@/utils/html';
import { formatJobNumber, formatLocationName } from '@/utils/jobFormat';
import {
  formatFullInstant,
  renderPhotos,
  renderQuantities,
  renderSigners,
  renderWaits,
  type ImageSources,
} from './deliverySections';
import { deliveryStyles } from './deliveryStyles';
import { listDriverLabels } from './receipt';

interface Delivery {
  job: Job;
  company: Pick<Company, 'name' | 'timeZone'>;
  records: Pick<Records, 'locations' | 'projects' | 'users' | 'vehicles'>;
  imageSources: ImageSources;
  now: string;
}

/** The load and the delivery that count, without those that a second driver repeated. */
export function listCaptureSteps({ steps }: Job): JobStep[] {
  return JOB_STOPS.flatMap((stop) => findStep(steps, CAPTURE_STEP_KINDS[stop]) ?? []);
}

function renderFact(label: string, value: string | null, detail?: string): Html | null {
  if (!value) return null;
  return html`<div>
    <h2>${label}</h2>
    <strong>${value}</strong>
    <p class="muted">${detail}</p>
  </div>`;
}

function renderStop({ job, records, company }: Delivery, stop: JobStop): Html {
  const step = findStep(job.steps, CAPTURE_STEP_KINDS[stop]);
  const location = records.locations[step?.locationId ?? getStopLocationId(job, stop) ?? ''];
  const stepText =
    step &&
    `${JOB_STEP_LABELS[step.kind].record} ${formatFullInstant(step.occurredAt, company.timeZone)}`;
  return html`<div class="box">
    <h2>${JOB_STOP_LABELS[stop]}</h2>
    <strong>${formatLocationName(location)}</strong>
    <p>${location?.address}</p>
    <p class="muted">${stepText}</p>
  </div>`;
}

/** The customer reads this page, so it omits `job.notes`, which are written for the driver. */
export function buildDeliveryHtml(delivery: Delivery): string {
  const { job, company, records, imageSources, now } = delivery;
  const { timeZone } = company;
  const steps = listCaptureSteps(job);
  const massRecord = job.massRecords.at(-1);
  const grossText = massRecord && `Gross mass ${formatKg(massRecord.grossKg)}`;

  return html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <title>Proof of delivery ${formatJobNumber(job)}</title>
        ${deliveryStyles}
      </head>
      <body>
        <header>
          <h1>${company.name}</h1>
          <div>
            <p>Proof of delivery</p>
            <strong>${formatJobNumber(job)}</strong>
          </div>
        </header>
        <section class="columns">
          ${renderFact('Customer', job.customer, records.projects[job.projectId ?? '']?.name)}
          ${renderFact('Driver and vehicle', listDriverLabels(steps, records).join(', '), grossText)}
          ${renderFact('Weighbridge docket', getDocketNo(job))}
        </section>
        <section class="columns">${JOB_STOPS.map((stop) => renderStop(delivery, stop))}</section>
        ${renderQuantities(job)} ${renderWaits(job, timeZone)} ${renderPhotos(steps, imageSources)}
        ${renderSigners(steps, imageSources, timeZone)}
        <footer>
          Issued by ${company.name} on ${formatFullInstant(now, timeZone)}. Time zone:
          ${timeZone.replace(/_/g, ' ')}.
        </footer>
      </body>
    </html>`.markup;
}
