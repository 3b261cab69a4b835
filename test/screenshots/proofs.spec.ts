import { expect } from '@playwright/test';
import {
  buildProof,
  getWorkingSet,
  startShift,
  uploadMedia,
} from '@/server/test/support/apiActions';
import { buildDropWait, deliverJob, sendCorrection } from '@/server/test/support/deliveries';
import { test } from '../support/browser/demoFixtures';

const LONG_NAME = 'Northern Beaches Civil, Drainage and Earthmoving Contractors Joint Venture';

async function openJob(phone, job) {
  await phone.page.goto(`/allocator/jobs/${job.id}`);
  await expect(phone.getText('Created')).toBeVisible();
}

function scrollToHeading(phone, text) {
  return phone.getText(text).evaluate((element) => element.scrollIntoView());
}

/** Prints what Share PDF produces to screenshots/<name>.pdf, and returns its page count. */
async function printDeliveryPdf(phone, name) {
  await phone.tap('Share PDF');
  const page = await phone.page.context().newPage();
  await page.setContent(await phone.page.locator('#print-frame').getAttribute('srcdoc'));
  const pdf = await page.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });
  await page.close();
  return pdf.toString('latin1').match(/\/Type\s*\/Page\b/g).length;
}

test('proof review and a correction', async ({ openPhone, getDemoUser, server }) => {
  const user = getDemoUser('Allocator One');
  const { jobs, alerts } = await getWorkingSet(await server.signInThroughApi(user));
  const phone = await openPhone(user);

  await openJob(
    phone,
    jobs.find((job) => job.status === 'planned' && job.version > 1),
  );
  await phone.captureScreen('job-review-planned');
  await openJob(
    phone,
    jobs.find((job) => job.status === 'at_drop'),
  );
  await phone.captureScreen('job-review-started');
  await openJob(phone, { id: alerts.find(({ kind }) => kind === 'quantity_variance').jobId });
  await phone.captureScreen('proof-receipt');
  expect(await printDeliveryPdf(phone, 'delivery-usual')).toBe(1);

  await phone.setOffline(true);
  await phone.tap('Correct a quantity or docket');
  await phone.tap('Save correction');
  await phone.captureScreen('correction-errors');
  await phone.fill('Correct quantity', '30.06');
  await phone.tap('Typing mistake');
  await phone.captureScreen('correction');
  await phone.tap('Save correction');
  await scrollToHeading(phone, 'Photos');
  await phone.captureScreen('proof-signatures');
  await scrollToHeading(phone, 'Corrected');
  await phone.captureScreen('proof-timeline-offline');
});

test('the delivery PDF with one photo and with ten', async ({
  openPhone,
  getDemoUser,
  server,
  company,
}) => {
  const demoAllocator = await server.signInThroughApi(getDemoUser('Allocator One'));
  const demoJob = (await getWorkingSet(demoAllocator)).jobs.find((job) => job.completedAt);
  const [demoProof] = demoJob.steps.at(-1).proofs;
  const allocator = await server.signInThroughApi(company.allocator);
  const driver = await server.signInThroughApi(company.driver);
  const context = { company, allocator, driver, shift: await startShift(driver, company) };
  const copyMedia = async (url) =>
    (await uploadMedia(driver, (await demoAllocator.get(url)).body)).body.url;

  async function deliverWithPhotos(photoCount, options) {
    const proof = await buildProof(driver, 'pod', {
      photoUrls: await Promise.all(Array(photoCount).fill(demoProof.photoUrls[0]).map(copyMedia)),
      signatureUrl: await copyMedia(demoProof.signatureUrl),
    });
    const enteredAt = new Date(Date.now() - 18 * 60_000).toISOString();
    const waitEvents = [buildDropWait(company.destination, enteredAt, proof.capturedAt)];
    return deliverJob(context, { ...options, dropCaptures: { proofs: [proof], waitEvents } });
  }

  const phone = await openPhone(company.allocator);
  await openJob(phone, await deliverWithPhotos(1));
  expect(await printDeliveryPdf(phone, 'delivery-one-photo')).toBe(1);

  const job = await deliverWithPhotos(10, {
    customer: LONG_NAME,
    lines: [
      {
        product: 'Recycled crushed concrete, 20 mm class 2',
        planned: 32,
        pickup: 31.84,
        drop: 30.6,
        reason: 'Wet & <b>stuck</b> in body',
      },
      { product: 'Geofabric rolls', unit: 'pallet', planned: 2, pickup: 2, drop: 2 },
    ],
  });
  await sendCorrection(allocator, job, { quantity: 30.06 });
  await openJob(phone, job);
  await phone.captureScreen('proof-long-text');
  expect(await printDeliveryPdf(phone, 'delivery-ten-photos')).toBe(1);
  await phone.tap('Correct a quantity or docket');
  await phone.tap(/^Value to correct/);
  await phone.captureScreen('correction-many-lines');
});
