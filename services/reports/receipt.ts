/** The contents of a job's receipt, shared by the screen and the PDF. */

import { PROOF_LABELS, SIGNER_LABELS } from '@/constants/jobLabels';
import type { LoadLineSummary } from '@/server/src/domain/captures';
import { formatVariance } from '@/server/src/domain/quantities';
import type { JobStep, WaitEvent } from '@/services/api/generated/api.schemas';
import type { Records } from '@/services/sync/records';
import { formatTime, formatTimeRange } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/textFormat';

interface Signer {
  proofId: string;
  label: string;
  name: string;
  signatureUrl: string | null;
  signedAt: string;
}

/** Maps each photo's URL to its label, such as "Proof of delivery photo 1", in the order taken. */
export function mapPhotoLabels(steps: JobStep[]): Map<string, string> {
  const labelsByUrl = new Map<string, string>();
  const countsByKind = { docket: 0, pop: 0, pod: 0 };
  for (const { kind, photoUrls } of steps.flatMap((step) => step.proofs)) {
    for (const url of photoUrls) {
      countsByKind[kind] += 1;
      labelsByUrl.set(url, `${PROOF_LABELS[kind]} photo ${countsByKind[kind]}`);
    }
  }
  return labelsByUrl;
}

export function listSigners(steps: JobStep[]): Signer[] {
  return steps
    .flatMap((step) => step.proofs)
    .flatMap(({ id, kind, signerName, signatureUrl, capturedAt }) => {
      if (kind === 'docket') return [];
      const name = signerName ?? 'No signer available';
      return { proofId: id, label: SIGNER_LABELS[kind], name, signatureUrl, signedAt: capturedAt };
    });
}

/** Each driver and vehicle that recorded a step, such as "Driver One · XQ41TR". */
export function listDriverLabels(
  steps: JobStep[],
  { users, vehicles }: Pick<Records, 'users' | 'vehicles'>,
): string[] {
  const labels = steps.map(({ driverId, vehicleId }) =>
    joinDetails(users[driverId]?.name ?? 'Another driver', vehicles[vehicleId]?.rego),
  );
  return [...new Set(labels)];
}

/** Example: "1.24 t short (3.9%): Stuck in body". Null within the tolerance. */
export function describeVariance({ variance, drop }: LoadLineSummary): string | null {
  if (!variance?.needsReason) return null;
  return [formatVariance(variance), drop?.varianceReason].filter(Boolean).join(': ');
}

export function formatWaitTimes({ enteredAt, leftAt }: WaitEvent, timeZone: string): string {
  return leftAt
    ? formatTimeRange(enteredAt, leftAt, timeZone)
    : `since ${formatTime(enteredAt, timeZone)}`;
}
