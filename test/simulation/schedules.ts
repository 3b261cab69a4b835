import * as fc from 'fast-check';
import { REQUEST_FAULTS } from './faultyNetwork';

const driverName = fc.constantFrom('driver', 'otherDriver');
const driverFields = { clientName: driverName };
const allocatorFields = { clientName: fc.constant('allocator'), driverName, jobIndex: fc.nat(2) };
const deviceFields = { clientName: fc.constantFrom('driver', 'otherDriver', 'allocator') };

function defineCommand(name, weight, fields) {
  // `delayMs` is the real time that passes before the next command.
  return {
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...fields, delayMs: fc.nat(10) }),
  };
}

const command = fc.oneof(
  defineCommand('recordSteps', 8, { ...driverFields, stepCount: fc.integer({ min: 1, max: 3 }) }),
  defineCommand('recordMass', 1, driverFields),
  defineCommand('recordRest', 1, driverFields),
  defineCommand('sendMessage', 1, driverFields),
  defineCommand('createJob', 1, allocatorFields),
  defineCommand('editJob', 3, allocatorFields),
  defineCommand('reassignJob', 3, allocatorFields),
  defineCommand('cancelJob', 1, allocatorFields),
  defineCommand('reverseRun', 1, allocatorFields),
  defineCommand('setOffline', 1, { ...deviceFields, isOffline: fc.constant(true) }),
  defineCommand('setOffline', 3, { ...deviceFields, isOffline: fc.constant(false) }),
  defineCommand('pauseSocket', 2, deviceFields),
  defineCommand('resumeSocket', 2, deviceFields),
  defineCommand('terminateSocket', 1, deviceFields),
  defineCommand('startSync', 4, deviceFields),
  defineCommand('advanceTimers', 5, { ...deviceFields, durationMs: fc.nat(30_000) }),
  defineCommand('expireWorkingSet', 1, deviceFields),
  defineCommand('observeServer', 6, {}),
  defineCommand('restartApp', 3, { ...deviceFields, writeCount: fc.nat(3) }),
);

const faultNames = fc.array(
  fc.oneof(fc.constant(null), fc.constantFrom(...Object.keys(REQUEST_FAULTS))),
  { maxLength: 40, size: 'max' },
);

/** The commands to run in order, and the fault that each client's nth request gets. */
export const scheduleArbitrary = fc.record({
  commands: fc.array(command, { minLength: 20, maxLength: 50, size: 'max' }),
  faultNamesByClient: fc.record({
    driver: faultNames,
    otherDriver: faultNames,
    allocator: faultNames,
  }),
});
