import { adminOperations } from './admin';
import { alertOperations } from './alerts';
import { correctionOperations } from './corrections';
import { documentOperations } from './documents';
import { fatigueOperations } from './fatigue';
import { jobPlanOperations } from './jobPlans';
import { jobStepOperations } from './jobSteps';
import { massOperations } from './mass';
import { messageOperations } from './messages';
import type { OutboxOperation } from './operation';
import { runOperations } from './runs';
import { shiftOperations } from './shifts';
import { userOperations } from './users';
import { waitOperations } from './waits';

/** The keys and payload shapes are stored on phones; changing one needs a migration. */
const operations = {
  ...adminOperations,
  ...alertOperations,
  ...correctionOperations,
  ...documentOperations,
  ...fatigueOperations,
  ...jobPlanOperations,
  ...jobStepOperations,
  ...massOperations,
  ...messageOperations,
  ...runOperations,
  ...shiftOperations,
  ...userOperations,
  ...waitOperations,
};

export type OutboxEntity = keyof typeof operations;
export type OutboxPayloads = {
  [Entity in OutboxEntity]: Parameters<(typeof operations)[Entity]['send']>[0];
};

export const OUTBOX_OPERATIONS: {
  [Entity in OutboxEntity]: OutboxOperation<OutboxPayloads[Entity]>;
} = operations;
