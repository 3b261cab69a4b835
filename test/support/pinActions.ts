import { addDocument } from '@/server/test/support/documentActions';
import { savePin } from '@/services/pin/pinStorage';
import { launchApp } from './testApp';
import { setUpCompany, signInThroughApi } from './testCompany';
import { createTestDevice } from './testDevice';

export const PIN = '2468';
export const PERSONAL_TITLE = 'Medical certificate';

export async function submitPin(app, pin, submitLabel = 'Unlock') {
  for (const digit of pin) await app.tap(digit);
  await app.tap(submitLabel);
}

/** Opens the Documents tab of a driver who has one personal document, and `pin` unless it is null. */
export async function launchWithPersonalDocument(pin = PIN) {
  const { company } = await setUpCompany();
  const admin = await signInThroughApi(company.admin);
  await addDocument(admin, 'driver', company.driver, { title: PERSONAL_TITLE, personal: true });
  const device = createTestDevice();
  if (pin) await savePin({ services: device.services, userId: company.driver.id }, pin);
  return { company, app: await launchApp(company.driver, { url: '/driver/documents', device }) };
}
