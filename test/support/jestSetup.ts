import { format } from 'node:util';
import { runCleanups } from './cleanups';

Object.assign(globalThis, globalThis.nodeGlobals);

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: () => randomUUID(),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// expo-router's testing library installs this mock, and the mock crashes reorderable-list.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

const consoleMessages = [];

beforeEach(() => {
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(async () => {
  await runCleanups();
  jest.useRealTimers();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
