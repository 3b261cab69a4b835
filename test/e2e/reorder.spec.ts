import { expect } from '@playwright/test';
import { createJob, startShift } from '@/server/test/support/apiActions';
import { createRun, getRunJobNumbers, markJobsSeen } from '@/server/test/support/runActions';
import { test } from '../support/browser/fixtures';
import { dragRunRow } from '../support/browser/runDrag';

function getJobRows(phone, name = /J-\d+/) {
  return phone.page.getByRole('button', { name });
}

test("dragging job 3 to the top reorders the driver's run, and the allocator sees it opened", async ({
  server,
  company,
  openPhone,
}) => {
  const driverApi = await server.signInThroughApi(company.driver);
  await startShift(driverApi, company);
  await markJobsSeen(
    driverApi,
    await createRun(await server.signInThroughApi(company.allocator), company, 3),
  );
  const driver = await openPhone(company.driver);
  await expect(getJobRows(driver, /Job 1 · J-1001/)).toBeVisible();
  const allocator = await openPhone(company.allocator);
  await allocator.tap(/Driver One/);

  await dragRunRow(allocator.page, 2, 0);
  await allocator.page.mouse.up();

  await expect(getJobRows(driver, /Job 1 · J-1003/)).toContainText('Changed', { timeout: 10_000 });
  await expect(getJobRows(allocator)).toContainText(['J-1003', 'J-1001', 'J-1002']);
  await expect(getJobRows(allocator, /J-1003/)).toContainText('Not seen yet');
  await driver.tap(/Job 1 · J-1003/);
  await expect(getJobRows(allocator, /J-1003/)).toContainText('Seen');
});

test('a job that arrives during a drag appears once, after the drop', async ({
  server,
  company,
  openPhone,
}) => {
  const allocatorApi = await server.signInThroughApi(company.allocator);
  await createRun(allocatorApi, company, 3);
  const allocator = await openPhone();
  const socketPromise = allocator.page.waitForEvent('websocket', (socket) =>
    socket.url().endsWith('/live'),
  );
  await allocator.signIn(company.allocator);
  const socket = await socketPromise;
  await allocator.tap(/Driver One/);

  await dragRunRow(allocator.page, 0, 2);
  await Promise.all([
    socket.waitForEvent('framereceived', ({ payload }) => payload.includes('"jobNumber":1004')),
    createJob(allocatorApi, company),
  ]);
  await allocator.page.mouse.up();

  await expect(getJobRows(allocator)).toHaveText([/J-1002/, /J-1003/, /J-1001/, /J-1004/]);
  await expect
    .poll(() => getRunJobNumbers(allocatorApi, company.driver.id))
    .toEqual([1002, 1003, 1001, 1004]);
});
