import { fireEvent, screen } from '@testing-library/react-native';
import { extractLinkToken } from '@/server/src/domain/accountLinks';
import { setUserArchived } from '@/server/test/support/accountActions';
import { getWorkingSet } from '@/server/test/support/apiActions';
import { launchApp } from '../support/testApp';
import { setUpCompany, setUpJob, signInThroughApi } from '../support/testCompany';
import { waitUntilSynced } from '../support/testRuntime';

async function submitInvite(app, email) {
  await app.fill('Name', 'Jo Smith');
  await app.fill('Email', email);
  await app.tap('Create invite');
}

/** Returns what the server says about the link in the last shared message. */
async function previewSharedLink(app, client) {
  const [message] = app.device.services.textSharing.shareText.mock.lastCall;
  return (await client.post('/auth/invite/preview', { token: extractLinkToken(message) })).body;
}

async function getStoredUser(client, { id }) {
  return (await getWorkingSet(client)).users.find((user) => user.id === id);
}

async function saveEmail(app, email) {
  await app.tap(/^Edit details/);
  await app.fill('Email', email);
  await app.tap('Save user');
  await screen.findByText('Edit details');
}

test('shares a working invite link', async () => {
  const { company, allocator } = await setUpCompany();
  const app = await launchApp(company.admin, { url: '/admin/users' });
  await app.tap('Invite user');
  await submitInvite(app, `jo.${company.id}@example.com`);
  await app.tap('Share link');
  expect(await previewSharedLink(app, allocator)).toMatchObject({ name: 'Jo Smith' });
});

test("names the colleague who already has an invite's email", async () => {
  const { company } = await setUpCompany();
  const app = await launchApp(company.admin, { url: '/admin/users/create' });
  await submitInvite(app, ` ${company.driver.email.toUpperCase()}`);
  expect(await screen.findByText('Driver One already uses that email')).toBeOnTheScreen();
});

test('keeps an invite that failed offline across a restart', async () => {
  const { company } = await setUpCompany();
  const app = await launchApp(company.admin, { url: '/admin/users/create' });
  app.device.setOffline(true);
  await submitInvite(app, 'jo@example.com');
  await screen.findByText("Can't reach the server");
  await app.restart('/admin/users/create');
  expect(await screen.findByDisplayValue('jo@example.com')).toBeOnTheScreen();
});

test('shares a reset link for a user who has joined', async () => {
  const { company, allocator } = await setUpCompany();
  const app = await launchApp(company.admin, { url: `/admin/users/${company.driver.id}` });
  await app.tap('Send a reset link');
  await app.tap('Share link');
  expect(await previewSharedLink(app, allocator)).toMatchObject({
    name: 'Driver One',
    isReset: true,
  });
});

test('makes a driver an admin', async () => {
  const { company, allocator } = await setUpCompany();
  const app = await launchApp(company.admin, { url: `/admin/users/${company.driver.id}` });
  await app.tap(/^Edit details/);
  await app.tap('Allocator');
  fireEvent(await screen.findByLabelText('Admin'), 'valueChange', true);
  await app.tap('Save user');
  await screen.findByText('User saved');
  await waitUntilSynced(app.session);
  expect(await getStoredUser(allocator, company.driver)).toMatchObject({
    role: 'allocator',
    isAdmin: true,
  });
});

test('replaces a refused edit with its correction', async () => {
  const { company, allocator } = await setUpCompany();
  const { company: otherCompany } = await setUpCompany();
  const app = await launchApp(company.admin, { url: `/admin/users/${company.driver.id}` });
  await saveEmail(app, otherCompany.driver.email);
  await screen.findByText('1 record not accepted');

  const email = `jo.${company.id}@example.com`;
  await saveEmail(app, email);
  await waitUntilSynced(app.session);

  expect((await getStoredUser(allocator, company.driver)).email).toBe(email);
});

test('offers the only admin no change of role', async () => {
  const { company } = await setUpCompany();
  await launchApp(company.admin, { url: `/admin/users/${company.admin.id}/edit` });
  await screen.findByText("You're the only admin");
  expect(screen.queryByRole('radio')).toBeNull();
});

test('warns about the shift and jobs before archiving a driver', async () => {
  const { company, driver } = await setUpJob();
  const app = await launchApp(company.admin, { url: `/admin/users/${company.driver.id}` });
  await app.tap('Archive user');
  await screen.findByText(/may have unsynced records.*1 planned job will be unassigned/);
  await app.tap('Archive');
  await screen.findByText('Archived');
  await waitUntilSynced(app.session);
  expect((await driver.get('/sync')).status).toBe(401);
});

test('restores a user from the archived list', async () => {
  const { company, allocator } = await setUpCompany();
  await setUserArchived(await signInThroughApi(company.admin), company.driver.id, true);
  const app = await launchApp(company.admin, { url: '/admin/users' });
  await app.tap('Archived');
  await app.tap(/Driver One/);
  await app.tap('Restore user');
  await screen.findByText('User restored');
  await waitUntilSynced(app.session);
  expect((await getStoredUser(allocator, company.driver)).archivedAt).toBeNull();
});

test('keeps an allocator without the admin flag out of Users', async () => {
  const { company } = await setUpCompany();
  const app = await launchApp(company.allocator, { url: '/admin/users' });
  await screen.findByRole('tab', { name: 'More' });
  expect(app.getPathname()).toMatch(/^\/allocator/);
});
