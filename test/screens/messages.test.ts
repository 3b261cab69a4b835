import { fireEvent, screen } from '@testing-library/react-native';
import { getWorkingSet } from '@/server/test/support/apiActions';
import { markMessagesRead, sendMessage } from '@/server/test/support/messageActions';
import { buildErrorResponse, passRequest } from '../support/networkFaults';
import { queueStep } from '../support/sessionActions';
import { launchApp } from '../support/testApp';
import { saveRecord, setUpCompany, setUpJob } from '../support/testCompany';
import { getOutboxItems, waitUntilSynced } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const THREAD_OPTIONS = { url: '/driver/messages' };

function refuseRequests(device, urlPart) {
  device.network.intercept = (config, send) =>
    config.url.includes(urlPart) ? buildErrorResponse(config, 400, 'invalid_request') : send();
}

test('shows an offline message as waiting, then sent, then read', async () => {
  const { company, allocator } = await setUpCompany();
  const app = await launchApp(company.driver, THREAD_OPTIONS);
  await screen.findByText('No messages yet');
  app.device.setOffline(true);
  await app.fill('Message', ' Gate is locked ');
  await app.tap('Send');
  await screen.findByText('Waiting to send');

  app.device.setOffline(false);
  await screen.findByText('Sent');
  const { messages } = await getWorkingSet(allocator);
  expect(messages).toMatchObject([{ body: 'Gate is locked' }]);
  await markMessagesRead(allocator, messages);
  await screen.findByText('Read');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('delivers a queued message while a refused job step is held', async () => {
  const { company, allocator, job } = await setUpJob();
  const app = await launchApp(company.driver, THREAD_OPTIONS);
  app.device.setOffline(true);
  await queueStep(app.session, job.id, 'start');
  await app.tap('Send: On my way');
  await screen.findByText('Waiting to send');

  refuseRequests(app.device, '/steps/');
  app.device.setOffline(false);
  await waitUntil(() => getOutboxItems(app.session).length === 1);
  expect((await getWorkingSet(allocator)).messages).toMatchObject([{ body: 'On my way' }]);
  expect(getOutboxItems(app.session)).toMatchObject([
    { entity: 'jobStep', failure: { code: 'invalid_request' } },
  ]);
});

test('keeps a refused message, which can be sent again', async () => {
  const { company, allocator } = await setUpCompany();
  const app = await launchApp(company.driver, THREAD_OPTIONS);
  refuseRequests(app.device, '/messages/');
  await app.tap('Send: OK');
  await app.tap('Not sent. See why');
  app.device.network.intercept = passRequest;
  await app.tap('Retry');
  await waitUntilSynced(app.session);
  expect((await getWorkingSet(allocator)).messages).toMatchObject([{ body: 'OK' }]);
});

test('keeps a message over the limit as a draft, across a restart', async () => {
  const { company } = await setUpCompany();
  const app = await launchApp(company.driver, THREAD_OPTIONS);
  await app.fill('Message', 'a'.repeat(1001));
  await app.tap('Send');
  await screen.findByText('Keep it to 1,000 characters, or send it in two parts');
  await app.restart(THREAD_OPTIONS.url);
  expect(await screen.findByText('1,001 of 1,000 characters')).toBeOnTheScreen();
});

test("clears an allocator's unread badge when the thread is opened", async () => {
  const { company, driver } = await setUpCompany();
  await sendMessage(driver, company.driver, 'Running late');
  const app = await launchApp(company.allocator, { url: '/allocator/messages' });
  await screen.findByRole('tab', { name: 'Messages, 1 new' });
  await app.tap(/Driver One/);
  await waitUntil(async () => (await getWorkingSet(driver)).messages[0].readAt);
  await app.tap('Back');
  expect(await screen.findByText('0 unread')).toBeOnTheScreen();
});

test('plays a message only while read aloud is on', async () => {
  const { company, allocator } = await setUpCompany();
  await sendMessage(allocator, company.driver, 'Use gate 4');
  const app = await launchApp(company.driver, THREAD_OPTIONS);
  await app.tap(/^Play message/);
  fireEvent.press(screen.getByRole('switch', { name: 'Read aloud' }));
  await screen.findByText('Read aloud off');
  await app.tap(/^Play message/);
  await screen.findByText('Read aloud is off');
  expect(app.device.services.speech.speak.mock.calls).toEqual([['Use gate 4']]);
});

test('fetches messages that are too old to sync', async () => {
  const { company } = await setUpCompany();
  const sentAt = '2020-01-01T00:00:00.000Z';
  await saveRecord(company, 'messages', {
    threadDriverId: company.driver.id,
    senderId: company.allocator.id,
    body: 'Welcome aboard',
    sentAt,
    receivedAt: sentAt,
    readAt: sentAt,
  });
  await launchApp(company.driver, THREAD_OPTIONS);
  expect(await screen.findByText('Welcome aboard')).toBeOnTheScreen();
});
