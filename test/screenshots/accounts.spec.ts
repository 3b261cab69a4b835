import { inviteUser, issueLink } from '@/server/test/support/accountActions';
import { test } from '../support/browser/demoFixtures';

const LONG_NAME = 'Bartholomew Featherstonehaugh-Papadopoulos of the Western Depot';
const LONG_EMAIL = 'bartholomew.featherstonehaugh.papadopoulos@western-depot.example.com';

async function pasteLink(phone, text) {
  await phone.fill('Link', text);
  await phone.tap('Continue');
}

async function captureWithText(phone, text, name) {
  await phone.getText(text).scrollIntoViewIfNeeded();
  await phone.captureScreen(name);
}

test('invite links', async ({ server, company, openPhone }) => {
  const admin = await server.signInThroughApi(company.admin);
  const expiredInvite = await inviteUser(admin);
  const link = await issueLink(admin, expiredInvite.id);
  const phone = await openPhone();
  await phone.tap('Forgot password?');
  await phone.captureScreen('forgot-password');
  await phone.tap('I have a reset link');
  await pasteLink(phone, link.url.slice(0, 40));
  await phone.captureScreen('invite-entry-invalid');
  await pasteLink(phone, expiredInvite.url);
  await captureWithText(phone, 'This link has expired', 'invite-expired');

  await phone.tap('Paste another link');
  let heldRoute;
  await phone.page.route('**/auth/invite/preview', (route) => (heldRoute = route), { times: 1 });
  await pasteLink(phone, link.url);
  await phone.captureScreen('invite-loading');
  await heldRoute.abort();
  await captureWithText(phone, "Can't reach the server", 'invite-offline');
  await phone.tap('Retry');
  await captureWithText(phone, 'Join Test Haulage', 'invite-password');
  await phone.fill('New password', 'new-password');
  await phone.tap('Save and sign in');
  await phone.getText('Choose your vehicle').waitFor();

  await phone.page.goto(`/invite?token=${link.token}`);
  await captureWithText(phone, 'This link has been used', 'invite-used');
  await phone.tap('Paste another link');
  await pasteLink(phone, (await issueLink(admin, company.driver.id)).url);
  await phone.tap('Save and sign in');
  await phone.captureScreen('invite-signed-in');
});

test('users', async ({ getDemoUser, openPhone }) => {
  const phone = await openPhone(getDemoUser('Admin One'));
  await phone.page.goto('/admin/users');
  await captureWithText(phone, 'Admin One', 'users');
  await phone.tap(/Driver One/);
  await phone.captureScreen('user-driver');
  await phone.tap('Send a reset link');
  await captureWithText(phone, 'Share link', 'user-reset-link');
  await phone.tap('Close');
  await phone.tap(/^Edit details/);
  await phone.tap('Allocator');
  await phone.captureScreen('user-edit');
  await phone.tap('Back');
  await phone.tap('Archive user');
  await phone.captureScreen('user-archive');
  await phone.setOffline(true);
  await phone.tap('Archive');
  await captureWithText(phone, 'Archived', 'user-archived-offline');
});

test('inviting a user', async ({ company, openPhone }) => {
  const phone = await openPhone(company.admin);
  await phone.page.goto('/admin/users');
  await phone.tap('Invited');
  await phone.captureScreen('users-empty');
  await phone.tap('Invite user');
  await phone.tap('Create invite');
  await phone.captureScreen('user-invite-invalid');
  await phone.fill('Name', LONG_NAME);
  await phone.fill('Email', LONG_EMAIL);
  await phone.tap('Create invite');
  await captureWithText(phone, 'Invite ready to send', 'user-invite-ready');
  await phone.tap('Done');
  await phone.tap('Current');
  await phone.captureScreen('users-long-text');
  await phone.tap(/Bartholomew/);
  await phone.captureScreen('user-invited');
});

test('settings', async ({ getDemoUser, openPhone }) => {
  const phone = await openPhone(getDemoUser('Driver One'));
  await phone.page.goto('/driver/settings');
  await captureWithText(phone, 'Everything is synced', 'settings-driver');
  await phone.setOffline(true);
  await phone.tap('Waze');
  await captureWithText(phone, /^Version/, 'settings-driver-end');
  await phone.tap('Sign out');
  await phone.captureScreen('settings-sign-out');
  await phone.tap('Stay signed in');
  await phone.tap('Change password');
  await phone.tap('Save password');
  await phone.captureScreen('password-invalid');

  const allocatorPhone = await openPhone(getDemoUser('Allocator One'));
  await allocatorPhone.page.goto('/allocator/settings');
  await captureWithText(allocatorPhone, 'Everything is synced', 'settings-allocator');
});
