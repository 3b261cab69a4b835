import { and, eq, isNull, notInArray } from 'drizzle-orm';
import {
  locations,
  positions,
  sessions,
  shifts,
  unfinishedJobCondition,
} from '../../src/db/schema/index.ts';
import type { Coordinates } from '../../src/domain/geofence.ts';
import { isJobInProgress } from '../../src/domain/jobs.ts';
import { MS_PER_MINUTE } from '../../src/domain/time.ts';
import { queryJobs } from '../../src/modules/jobs/records.ts';
import type { Job } from '../../src/modules/jobs/schemas.ts';
import { DEMO_COMPANY_ID, type DemoDependencies } from './company.ts';

const REPORT_INTERVAL_MS = 30_000;
/** A simulated truck is halfway after this long, and never arrives. */
const HALF_TRIP_MS = 20 * MS_PER_MINUTE;

/** Returns 0 at the job's origin and 1 at its destination. */
function calculateRouteFraction({ status, steps }: Job, now: Date): number {
  const elapsedMs = Math.max(
    0,
    now.getTime() - Date.parse(steps.at(-1)?.occurredAt ?? now.toISOString()),
  );
  const tripFraction = elapsedMs / (elapsedMs + HALF_TRIP_MS);
  if (status === 'enroute_pickup') return 1 - tripFraction;
  if (status === 'enroute_drop') return tripFraction;
  return status === 'at_drop' ? 1 : 0;
}

async function loadCoordinatesByLocationId({
  db,
}: DemoDependencies): Promise<Map<string | null, Coordinates>> {
  const rows = await db.select().from(locations).where(eq(locations.companyId, DEMO_COMPANY_ID));
  return new Map(
    rows.flatMap(({ id, lat, lng }) => (lat === null || lng === null ? [] : [[id, { lat, lng }]])),
  );
}

/** Stores a position for each working demo driver, except one who is signed in on a phone. */
export async function insertDemoPositions(dependencies: DemoDependencies): Promise<void> {
  const { db, clock } = dependencies;
  const now = clock.now();
  const coordinatesById = await loadCoordinatesByLocationId(dependencies);
  const jobs = await queryJobs(db, DEMO_COMPANY_ID, unfinishedJobCondition);
  const drivers = await db
    .select({ companyId: shifts.companyId, driverId: shifts.driverId })
    .from(shifts)
    .where(
      and(
        eq(shifts.companyId, DEMO_COMPANY_ID),
        isNull(shifts.endAt),
        notInArray(shifts.driverId, db.select({ userId: sessions.userId }).from(sessions)),
      ),
    );

  const rows = drivers.flatMap((driver) => {
    const job = jobs.find(
      (candidate) => candidate.driverId === driver.driverId && isJobInProgress(candidate),
    );
    const origin = job && coordinatesById.get(job.originId);
    const destination = job && coordinatesById.get(job.destinationId);
    if (!origin || !destination) return [];
    const fraction = calculateRouteFraction(job, now);
    return {
      ...driver,
      at: now.toISOString(),
      lat: origin.lat + (destination.lat - origin.lat) * fraction,
      lng: origin.lng + (destination.lng - origin.lng) * fraction,
    };
  });
  if (rows.length > 0) await db.insert(positions).values(rows).onConflictDoNothing();
}

/** Keeps the demo trucks moving on the Board while the dev server runs. */
export function startDemoPositionUpdates(dependencies: DemoDependencies): void {
  setInterval(
    () => void insertDemoPositions(dependencies).catch(console.error),
    REPORT_INTERVAL_MS,
  ).unref();
}
