import { accountRows } from './rows/accounts.ts';
import { adminRows } from './rows/admin.ts';
import { captureRows } from './rows/captures.ts';
import { communicationRows } from './rows/communication.ts';
import { jobRows } from './rows/jobs.ts';
import { reportRows } from './rows/reports.ts';

/**
 * One row per operationId in openapi.json. A row is a policy, with:
 * - `buildRequest(scenario)`, a request that is valid for the policy's caller;
 * - `ignoredReferences`, the paths of ids that the operation skips when they are unknown.
 */
export const ACCESS_TABLE = {
  ...accountRows,
  ...adminRows,
  ...captureRows,
  ...communicationRows,
  ...jobRows,
  ...reportRows,
};
