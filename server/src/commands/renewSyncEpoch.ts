import { randomUUID } from 'node:crypto';
import { syncCounters } from '../db/schema/index.ts';
import { runCommand } from './support/runCommand.ts';

// After a restore, phones hold cursors into a change log that no longer exists.
await runCommand(async (db) => {
  await db.update(syncCounters).set({ syncEpoch: randomUUID() });
  return ['Every phone will replace its cache at its next sync.'];
});
