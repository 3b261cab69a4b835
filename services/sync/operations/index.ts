import { alertOperations } from './alerts';
import { jobStepOperations } from './jobSteps';
import type { OutboxOperation } from './operation';
import { shiftOperations } from './shifts';

/** The keys and payload shapes are stored on phones; changing one needs a migration. */
const operations = {
  ...alertOperations,
  ...jobStepOperations,
  ...shiftOperations,
};

export type OutboxEntity = keyof typeof operations;
export type OutboxPayloads = {
  [Entity in OutboxEntity]: Parameters<(typeof operations)[Entity]['send']>[0];
};

export const OUTBOX_OPERATIONS: {
  [Entity in OutboxEntity]: OutboxOperation<OutboxPayloads[Entity]>;
} = operations;
