import { fatigueEvents } from '../../db/schema/index.ts';
import type { Mutation } from '../sync/mutation.ts';
import type { FatigueEvent } from './schemas.ts';

export async function insertFatigueEvent(mutation: Mutation, event: FatigueEvent): Promise<void> {
  await mutation.db.insert(fatigueEvents).values({ ...event, companyId: mutation.companyId });
  mutation.recordChange('fatigueEvents', event.id, [event.driverId]);
}
