import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { inviteUser, issueLink } from '@/server/test/support/accountActions';
import { queueStep } from '../support/sessionActions';
import { launchApp, launchSignedOutApp } from '../support/testApp';
import { setUpJob, signInThroughApi } from '../support/testCompany';
import { createTestDevice } from '../support/testDevice';

async function setUpInvite() {
  const { company, job } = await setUpJob();
  const admin = await signInThroughApi(company.admin);
  const invite = await inviteUser(admin);
  return { company, job, admin, invite, url: `/invite?token=${invite.token}` };
}

async function submitPassword(app, password = 'new-password') {
  await app.fill('New password', password);
  await app.tap('Save and sign in');
}

function getSignedInUserId(app) {
  return app.runtime.sessions.store.getState().session?.userId;
}

test('signs an invited driver in from a pasted message', async () => {
  const { invite } = await setUpInvite();
  const app = await launchSignedOutApp();
  await app.tap('I have an invite');
  await app.fill('Link', `Hi, open this: ${invite.url}. See you Monday!`);
  await app.tap('Continue');
  await submitPassword(app);
  expect(await screen.findByText('Choose your vehicle')).toBeOnTheScreen();
});

test('explains a pasted link that is cut short', async () => {
  const app = await launchSignedOutApp({ url: '/invite' });
  await app.fill('Link', 'tareline://invite?token=0123abc');
  await app.tap('Continue');
  expect(await screen.findByText(/no complete Tareline link/)).toBeOnTheScreen();
});

test('asks for a longer password', async () => {
  const { url } = await setUpInvite();
  await submitPassword(await launchSignedOutApp({ url }), 'short');
  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('explains an expired link', async () => {
  const { admin, invite, url } = await setUpInvite();
  await issueLink(admin, invite.id);
  await launchSignedOutApp({ url });
  expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
});

test('leads from a used link to sign-in', async () => {
  const { admin, invite, url } = await setUpInvite();
  await admin.post('/auth/invite/accept', { token: invite.token, password: 'new-password' });
  const app = await launchSignedOutApp({ url });
  await screen.findByText('This link has been used');
  await app.tap('Back to sign in');
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('retries a link that was opened offline', async () => {
  const { url } = await setUpInvite();
  const device = createTestDevice();
  device.setOffline(true);
  const app = await launchSignedOutApp({ url, device });
  await screen.findByText("Can't reach the server");
  device.setOffline(false);
  await app.tap('Retry');
  expect(await screen.findByText('Join Test Haulage')).toBeOnTheScreen();
});

test('asks before a link replaces a user who has unsynced records', async () => {
  const { company, job, invite, url } = await setUpInvite();
  const app = await launchApp(company.driver);
  // The server refuses a step that skips a status, so it stays in the outbox.
  await queueStep(app.session, job.id, 'depart');
  router.push(url);
  await submitPassword(app);

  await screen.findByText('1 record not synced');
  expect(getSignedInUserId(app)).toBe(company.driver.id);

  await app.tap('Sign out anyway');
  await screen.findByText('Choose your vehicle');
  expect(getSignedInUserId(app)).toBe(invite.id);
});

test('keeps a user signed in who opens their own reset link', async () => {
  const { company, admin } = await setUpInvite();
  const { token } = await issueLink(admin, company.driver.id);
  const app = await launchApp(company.driver, { url: `/invite?token=${token}` });
  await screen.findByText('Choose a new password');
  await submitPassword(app);
  await screen.findByText('North Quarry');
  expect(getSignedInUserId(app)).toBe(company.driver.id);
});

test('leads from "Forgot password?" to the link entry', async () => {
  const app = await launchSignedOutApp();
  await app.tap('Forgot password?');
  await app.tap('I have a reset link');
  expect(await screen.findByText('Paste your link')).toBeOnTheScreen();
});
