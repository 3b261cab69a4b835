import { screen } from '@testing-library/react-native';
import { startShift } from '@/server/test/support/apiActions';
import { deliverJob } from '@/server/test/support/deliveries';
import { launchApp } from '../support/testApp';
import { setUpCompany } from '../support/testCompany';
import { waitUntil } from '../support/waitUntil';

async function openReports() {
  const context = await setUpCompany();
  const shift = await startShift(context.driver, context.company);
  await deliverJob(
    { ...context, shift },
    { customer: 'A & B 100%', lines: [{ drop: 12.5, unit: 'm3' }] },
  );
  await deliverJob({ ...context, shift }, { lines: [{ drop: 31.84 }] });
  return launchApp(context.company.allocator, { url: '/allocator/reports' });
}

test("exports one customer's loads with the byte order mark intact", async () => {
  const app = await openReports();
  const { shareCsv } = app.device.services.fileExporter;

  await app.tap(/Loads for invoicing/);
  await app.tap(/A & B 100%/);
  await screen.findByText('J-1001 · A & B 100%');
  await app.tap('Export CSV');
  await waitUntil(() => shareCsv.mock.calls.length > 0);

  const [path, bytes] = shareCsv.mock.lastCall;
  const csv = Buffer.from(bytes).toString();
  expect(path).toMatch(/\/Loads-for-invoicing-A-B-100-[\d-]{10}-to-[\d-]{10}\.csv$/);
  expect(csv).toMatch(/^\uFEFFDelivered,.*\r\n.*,A & B 100%,.*,12\.5,m³,.*\r\n$/);
});

test('a report that fails offline loads on Retry', async () => {
  const app = await openReports();
  app.device.setOffline(true);
  await app.tap(/Checklist register/);
  await screen.findByText("Can't reach the server");

  app.device.setOffline(false);
  await app.tap('Retry');

  expect(await screen.findByText('Pre-start · XQ41TR')).toBeOnTheScreen();
});

test('changing the dates reloads the report', async () => {
  const app = await openReports();
  await app.tap(/Loads for invoicing/);
  await screen.findByText('Totals per unit');

  await app.tap(/^Dates/);
  await app.tap('Last month');

  expect(await screen.findByText('No loads delivered')).toBeOnTheScreen();
});

test('a range over one year is shortened from the date just chosen', async () => {
  const app = await openReports();
  await app.tap(/Loads for invoicing/);

  await app.tap(/^Dates/);
  await app.tap(/^From/);
  await app.fill('Choose a date', '2020-01-01');
  await app.tap('Show these dates');

  expect(await screen.findByText('Wed 1 Jan 2020 – Thu 31 Dec 2020')).toBeOnTheScreen();
});

test('a load corrected from the report shows its new quantity on return', async () => {
  const app = await openReports();
  await app.tap(/Loads for invoicing/);
  await app.tap('Each load');
  await app.tap(/J-1002/);

  await app.tap('Correct a quantity or docket');
  await app.fill('Correct quantity', '31.48');
  await app.tap('Typing mistake');
  await app.tap('Save correction');
  await screen.findByText('Delivered · corrected');
  await app.tap('Back');

  expect(await screen.findByRole('button', { name: /31\.48 t/ })).toHaveTextContent(/J-1002/);
});
