import { createTestDevice } from '@/test/support/testDevice';
import { loadPinStatus, PIN_LOCKOUT_MS, savePin, verifyPin } from './pinStorage';

const PIN = '246802';

async function setUpPin() {
  const device = createTestDevice();
  const owner = { services: device.services, userId: 'first-user' };
  await savePin(owner, PIN);
  return { device, owner };
}

async function enterWrongPins(owner, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await verifyPin(owner, '1111');
}

test('stores a different hash each time, and never the PIN', async () => {
  const { owner } = await setUpPin();
  const readStoredPin = async () =>
    JSON.parse(await owner.services.secureStore.getItem('pin.first-user'));
  const firstStoredPin = await readStoredPin();
  await savePin(owner, PIN);
  expect((await readStoredPin()).hash).not.toBe(firstStoredPin.hash);
  expect(Object.values(firstStoredPin)).not.toContain(PIN);
});

test('keeps a PIN per user', async () => {
  const { owner } = await setUpPin();
  expect((await loadPinStatus({ ...owner, userId: 'second-user' })).isSet).toBe(false);
});

test('refuses the correct PIN until the lockout has ended', async () => {
  const { device, owner } = await setUpPin();
  await enterWrongPins(owner, 5);
  expect((await verifyPin(owner, PIN)).isAccepted).toBe(false);
  device.advanceClock(PIN_LOCKOUT_MS);
  expect((await verifyPin(owner, PIN)).isAccepted).toBe(true);
});

test('counts only consecutive wrong PINs', async () => {
  const { owner } = await setUpPin();
  await enterWrongPins(owner, 4);
  await verifyPin(owner, PIN);
  expect((await verifyPin(owner, '1111')).remainingAttemptCount).toBe(4);
});
