import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { MS_PER_MINUTE } from '@/server/src/domain/time';
import type { Session } from '@/services/session/session';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;
export const PIN_LOCKOUT_MS = 5 * MS_PER_MINUTE;

const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);
const NO_FAILURES = { failedAttemptCount: 0, lockedUntil: null };

type PinOwner = Pick<Session, 'services' | 'userId'>;

interface StoredPin {
  salt: string;
  hash: string;
  /** Wrong entries since the last correct one or the last lockout. */
  failedAttemptCount: number;
  lockedUntil: string | null;
}

export interface PinStatus {
  isSet: boolean;
  lockedUntil: string | null;
}

interface PinVerification {
  isAccepted: boolean;
  remainingAttemptCount: number;
}

async function loadStoredPin({ services, userId }: PinOwner): Promise<StoredPin | null> {
  const json = await services.secureStore.getItem(`pin.${userId}`);
  return json === null ? null : (JSON.parse(json) as StoredPin);
}

function saveStoredPin({ services, userId }: PinOwner, storedPin: StoredPin): Promise<void> {
  return services.secureStore.setItem(`pin.${userId}`, JSON.stringify(storedPin));
}

function hashPin(pin: string, salt: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);
}

export function isValidPin(pin: string): boolean {
  return PIN_PATTERN.test(pin);
}

export async function loadPinStatus(owner: PinOwner): Promise<PinStatus> {
  const storedPin = await loadStoredPin(owner);
  return { isSet: storedPin !== null, lockedUntil: storedPin?.lockedUntil ?? null };
}

/** Replaces any earlier PIN, and ends its lockout. */
export async function savePin(owner: PinOwner, pin: string): Promise<void> {
  const salt = randomUUID();
  await saveStoredPin(owner, { salt, hash: await hashPin(pin, salt), ...NO_FAILURES });
}

/** Stores the attempt before it answers, so that ending the app does not undo a wrong entry. */
export async function verifyPin(owner: PinOwner, pin: string): Promise<PinVerification> {
  const storedPin = await loadStoredPin(owner);
  if (!storedPin) throw new Error(`No PIN is stored for userId ${owner.userId}`);
  const nowMs = owner.services.clock.now().getTime();
  if (storedPin.lockedUntil && nowMs < Date.parse(storedPin.lockedUntil)) {
    return { isAccepted: false, remainingAttemptCount: 0 };
  }

  const isAccepted = (await hashPin(pin, storedPin.salt)) === storedPin.hash;
  const failedAttemptCount = isAccepted ? 0 : storedPin.failedAttemptCount + 1;
  const attemptState =
    failedAttemptCount < MAX_PIN_ATTEMPTS
      ? { failedAttemptCount }
      : { lockedUntil: new Date(nowMs + PIN_LOCKOUT_MS).toISOString() };
  await saveStoredPin(owner, { ...storedPin, ...NO_FAILURES, ...attemptState });
  return { isAccepted, remainingAttemptCount: MAX_PIN_ATTEMPTS - failedAttemptCount };
}
