import { screen } from '@testing-library/react-native';
import {
  buildChecklist,
  buildProof,
  createJob,
  editJob,
  getJob,
  PNG_BASE64,
  startShift,
} from '@/server/test/support/apiActions';
import { buildDropWait, deliverJob, sendCorrection } from '@/server/test/support/deliveries';
import { launchApp } from '../support/testApp';
import { setUpCompany, setUpJob } from '../support/testCompany';
import { waitUntilSynced } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const CORRECT_BUTTON = 'Correct a quantity or docket';

async function setUpDelivery(options = {}) {
  const { company, allocator, driver } = await setUpCompany();
  const shift = await startShift(driver, company);
  const dropCaptures = {
    proofs: [await buildProof(driver, 'pod')],
    checklists: [buildChecklist(company.restraintTemplate)],
  };
  const job = await deliverJob(
    { company, allocator, driver, shift },
    { docketNo: 'NQ1', dropCaptures, ...options },
  );
  return { company, allocator, driver, job };
}

function openReview({ company, job }) {
  return launchApp(company.allocator, { url: `/allocator/jobs/${job.id}` });
}

async function tapSharePdf(app) {
  const { sharePdf } = app.device.services.fileExporter;
  await app.tap('Share PDF');
  await waitUntil(() => sharePdf.mock.calls.length > 0);
  const [path, html] = sharePdf.mock.lastCall;
  return { path, html };
}

test('a planned job shows its plan, its edits and Edit job', async () => {
  const { company, allocator } = await setUpCompany();
  const job = await createJob(allocator, company);
  await openReview({ company, job });
  await screen.findByText('Created');

  await editJob(allocator, job, { customer: 'Other Civil' });

  expect(await screen.findByText('Customer: Example Civil → Other Civil')).toBeOnTheScreen();
  expect(screen.getByText('Driver One · not seen yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit job' })).toBeOnTheScreen();
});

test('an allocator changes the customer of a completed job', async () => {
  const app = await openReview(await setUpDelivery());

  await app.tap('Change customer or project');
  await app.fill('Customer', 'Other Civil');
  await app.tap('Save changes');

  expect(await screen.findByText('Customer: Example Civil → Other Civil')).toBeOnTheScreen();
});

test('an open wait shows its elapsed time and source', async () => {
  const enteredAt = new Date(Date.now() - 12 * 60_000).toISOString();
  const buildCaptures = () => ({
    arrive_drop: { waitEvents: [buildDropWait(null, enteredAt, null, 'manual')] },
  });
  await openReview(await setUpJob({ lastStepKind: 'arrive_drop', buildCaptures }));

  expect(await screen.findByText(/^1[23] min so far$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Drop · since .* · Manual$/)).toBeOnTheScreen();
});

test('the PDF has escaped text, corrected values, inline images and a readable name', async () => {
  const delivery = await setUpDelivery({ customer: '../<i>Café</i> & Co' });
  await sendCorrection(delivery.allocator, delivery.job, { quantity: 19.9, reason: '<script>' });
  const app = await openReview(delivery);

  const { path, html } = await tapSharePdf(app);

  expect(path).toBe(`${app.session.userId}/exports/Delivery-J-1001-i-Café-i-Co.pdf`);
  expect(html).toContain('&lt;i&gt;Café&lt;/i&gt; &amp; Co');
  expect(html).not.toMatch(/<i>|<script>|file:/);
  expect(html).toContain('<strong>19.9 t</strong>');
  expect(html).toContain(`data:image/png;base64,${PNG_BASE64}`);
});

test("the PDF omits the job's notes", async () => {
  const app = await openReview(await setUpDelivery({ notes: 'Slow payer' }));
  expect((await tapSharePdf(app)).html).not.toContain('Slow payer');
});

test('no PDF is shared when its photos cannot be downloaded', async () => {
  const app = await openReview(await setUpDelivery());
  await waitUntil(() => app.device.disk.size === 3);
  app.device.setOffline(true);
  app.device.disk.clear();

  await app.tap('Share PDF');

  expect(await screen.findByText("Couldn't make the PDF")).toBeOnTheScreen();
  expect(app.device.services.fileExporter.sharePdf).not.toHaveBeenCalled();
});

test("an allocator's correction changes the receipt and keeps the original in the timeline", async () => {
  const app = await openReview(await setUpDelivery());

  await app.tap(CORRECT_BUTTON);
  await app.tap('Docket');
  await app.fill('Correct docket number', 'nq-2');
  await app.tap('Typing mistake');
  await app.tap('Save correction');

  expect(await screen.findByText('NQ2')).toBeOnTheScreen();
  expect(screen.getByText('20 t Road base · docket NQ1')).toBeOnTheScreen();
  expect(screen.getByText('Docket: NQ1 → NQ2')).toBeOnTheScreen();
  expect(await screen.findByText('Load restraint passed')).toBeOnTheScreen();
});

test('a correction needs a different value and a reason', async () => {
  const { company, job } = await setUpDelivery();
  const app = await launchApp(company.allocator, { url: `/corrections/${job.id}` });

  await app.fill('Correct quantity', '20,0');
  await app.tap('Save correction');

  expect(await screen.findByText('That is the quantity already recorded')).toBeOnTheScreen();
  expect(screen.getByText('Give a reason')).toBeOnTheScreen();
});

test('a driver opens a load from History and corrects it offline', async () => {
  const { company, allocator, job } = await setUpDelivery();
  const app = await launchApp(company.driver, { url: '/driver/history' });
  await app.tap(/North Quarry → Harbour Link/);
  app.device.setOffline(true);

  await app.tap(CORRECT_BUTTON);
  await app.fill('Correct quantity', '19,8');
  await app.fill('Reason', 'Wrong line of the docket');
  await app.tap('Save correction');
  expect(await screen.findByText('Delivered · corrected')).toBeOnTheScreen();

  app.device.setOffline(false);
  await waitUntilSynced(app.session);
  expect((await getJob(allocator, job)).corrections).toMatchObject([
    { stop: 'drop', quantity: 19.8, authorId: company.driver.id },
  ]);
});

test("a driver cannot correct an earlier shift's load", async () => {
  const { company, driver, job } = await setUpDelivery();
  await startShift(driver, company);
  await launchApp(company.driver, { url: `/driver/history/${job.id}` });

  expect(await screen.findByText('Site supervisor')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: CORRECT_BUTTON })).toBeNull();
});
