import { screen } from '@testing-library/react-native';
import { editJob } from '@/server/test/support/apiActions';
import { sendMessage } from '@/server/test/support/messageActions';
import { launchApp } from '../support/testApp';
import { setUpCompany, setUpJob } from '../support/testCompany';
import { createTestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const SPOKEN_TEXT = 'Message from Allocator One. Use gate 4';

test('opens the job of a tapped notification', async () => {
  const { company, allocator, job } = await setUpJob();
  const app = await launchApp(company.driver);
  const { notifications } = app.device.services;
  await editJob(allocator, job, { notes: 'Tip in bay 5' });
  notifications.tap(
    await waitUntil(() =>
      notifications.store.getState().posted.find(({ id }) => id === `job.${job.id}`),
    ),
  );
  await screen.findByText('Changed by your allocator');
  expect(app.getPathname()).toBe(`/driver/jobs/${job.id}`);
});

test('opens the thread and reads the message when a tap starts the app', async () => {
  const { company, allocator } = await setUpCompany();
  await sendMessage(allocator, company.driver, 'Use gate 4');
  const app = await launchApp(company.driver, { url: '/driver/run' });
  const { notifications, speech } = app.device.services;
  await screen.findByText('No jobs on your run');
  notifications.store.setState({
    launchTarget: { href: '/driver/messages', spokenText: SPOKEN_TEXT },
  });
  await app.restart();
  await screen.findByText('Use gate 4');
  expect(speech.speak.mock.calls).toEqual([[SPOKEN_TEXT]]);
});

test('speaks a message for the open thread without a notification', async () => {
  const { company, allocator } = await setUpCompany();
  const app = await launchApp(company.driver, { url: '/driver/messages' });
  const { notifications, speech } = app.device.services;
  await screen.findByText('No messages yet');
  await sendMessage(allocator, company.driver, 'Use gate 4');
  await screen.findByText('Use gate 4');
  expect(speech.speak).toHaveBeenCalledWith(SPOKEN_TEXT);
  expect(notifications.store.getState().posted).toEqual([]);
});

test("offers the phone's settings when permission is denied", async () => {
  const { company } = await setUpCompany();
  const device = createTestDevice();
  device.services.notifications.store.setState({ isPermissionDenied: true });
  const app = await launchApp(company.driver, { url: '/driver/messages', device });
  await app.tap(/Turn on notifications/);
  expect(device.services.lifecycle.openSystemSettings).toHaveBeenCalled();
});
