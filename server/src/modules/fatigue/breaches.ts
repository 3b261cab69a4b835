import { DateTime } from 'luxon';
import { evaluateFatigue } from '../../domain/fatigue.ts';
import { sortFatigueEvents } from '../../domain/fatigueEvents.ts';
import { raiseAlert } from '../alerts/service.ts';
import type { JobStep } from '../jobSteps/schemas.ts';
import type { Mutation } from '../sync/mutation.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';
import { loadFatigueEvents } from './records.ts';

/** Raises an alert when the calling driver was blocked at the time of their Depart step. */
export async function reportFatigueBreach(
  mutation: Mutation,
  jobId: string,
  { occurredAt, vehicleId }: JobStep,
): Promise<void> {
  const company = await loadVisibleRecord(mutation, 'companies', mutation.companyId);
  const events = await loadFatigueEvents(mutation, { workingSetAt: new Date(occurredAt) });
  const { blockedUntil } = evaluateFatigue({
    events: sortFatigueEvents(events),
    limits: company.fatigueLimits,
    now: occurredAt,
  });
  if (!blockedUntil) return;

  const blockEnd = DateTime.fromISO(blockedUntil, { zone: company.timeZone, locale: 'en-AU' });
  const detail = `Departed while required to rest until ${blockEnd.toFormat("h:mm a 'on' ccc d LLL")}`;
  await raiseAlert(mutation, {
    kind: 'fatigue_breach',
    priority: 'high',
    detail,
    jobId,
    vehicleId,
  });
}
