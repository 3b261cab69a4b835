import { expect } from '@playwright/test';
import { addDocument, PDF_CONTENT } from '@/server/test/support/documentActions';
import { test } from '../support/browser/demoFixtures';

/** Chromium's PDF viewer raises no event once it has drawn a page. */
const PDF_RENDER_DELAY_MS = 3000;

async function typePin(phone, pin) {
  for (const digit of pin)
    await phone.page.getByRole('button', { name: digit, exact: true }).click();
}

async function submitPin(phone, pin, submitLabel) {
  await typePin(phone, pin);
  await phone.tap(submitLabel);
}

async function chooseFile(phone, name, mimeType) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (await chooser).setFiles({ name, mimeType, buffer: PDF_CONTENT });
}

test("a driver's documents and PIN", async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Driver One'));
  await phone.tap('Documents');
  await expect(phone.getText('Tap to download')).toBeHidden();
  await phone.captureScreen('documents');
  await phone.tap(/Site traffic plan/);
  await phone.captureScreen('document-image');
  await phone.tap('Close');
  await phone.tap(/Quarry site rules/);
  await phone.page.waitForTimeout(PDF_RENDER_DELAY_MS);
  await phone.captureScreen('document-pdf');
  await phone.tap('Close');

  await phone.tap('My documents');
  await typePin(phone, '246');
  await phone.captureScreen('pin-choose');
  await submitPin(phone, '8', 'Next');
  await submitPin(phone, '2468', 'Save');
  await phone.captureScreen('my-documents');
  await phone.tap('All');
  await phone.tap('My documents');
  await submitPin(phone, '1111', 'Unlock');
  await phone.captureScreen('pin-wrong');
  for (let attempt = 2; attempt <= 5; attempt++) await submitPin(phone, '1111', 'Unlock');
  await phone.captureScreen('pin-locked');
  await phone.tap('Forgot your PIN?');
  await phone.fill('Password', 'wrong password');
  await phone.tap('Reset PIN');
  await phone.captureScreen('pin-reset');
});

test('empty and undownloaded documents', async ({ openPhone, server, company }) => {
  const phone = await openPhone(company.driver);
  await phone.tap('Skip for now');
  await phone.tap('Documents');
  await phone.captureScreen('documents-empty');
  const allocator = await server.signInThroughApi(company.allocator);
  const title = 'Traffic management plan for the northern haul road and weighbridge '.repeat(2);
  await addDocument(allocator, 'location', company.origin, { title });
  await expect(phone.getText('Tap to download')).toBeVisible();
  await phone.captureScreen('documents-long-title');
  await phone.setOffline(true);
  await phone.tap(/Traffic management/);
  await phone.captureScreen('document-offline');
});

test("an admin's documents", async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Admin One'));
  await phone.tap('More');
  await phone.tap(/^Documents/);
  await expect(phone.getText('Driver licence')).toBeVisible();
  await phone.captureScreen('allocator-documents');
  await phone.setOffline(true);
  await phone.tap('Add document');
  await phone.tap('Save document');
  await chooseFile(phone, 'Rates.xlsx', 'application/vnd.ms-excel');
  await phone.captureScreen('document-form-errors');
  await chooseFile(phone, 'Basic_induction_card.pdf', 'application/pdf');
  await phone.tap('Driver');
  await phone.tap('Which driver');
  await phone.tap('Driver Two');
  await phone.captureScreen('document-form');
  await phone.tap('Save document');
  await phone.captureScreen('allocator-documents-pending');
});
