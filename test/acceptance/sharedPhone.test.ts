import { screen } from '@testing-library/react-native';
import { setUserArchived } from '@/server/test/support/accountActions';
import { getJob } from '@/server/test/support/apiActions';
import { addDocument } from '@/server/test/support/documentActions';
import { dropRequest, passRequest } from '../support/networkFaults';
import { queuePod } from '../support/sessionActions';
import { launchApp, submitSignIn } from '../support/testApp';
import { setUpJob, signInThroughApi } from '../support/testCompany';
import { getOutboxItems, getRecords, waitUntilSynced } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

/** Starts the app for a driver whose phone holds a proof of delivery that it cannot upload. */
async function launchWithUnsyncedProof() {
  const { company, job } = await setUpJob({ lastStepKind: 'arrive_drop' });
  const app = await launchApp(company.driver, { url: '/driver/settings' });
  app.device.network.intercept = (config, send) =>
    config.url === '/media' ? dropRequest(config) : send();
  await queuePod(app.session, job.id);
  await screen.findByText(/1 record waiting/);
  return { app, company, job, admin: await signInThroughApi(company.admin) };
}

async function signOut(app) {
  await app.tap('Sign out');
  await app.tap('Sign out anyway');
}

/** Signs in with a working network, and returns the new session after its first sync. */
async function signIn(app, user) {
  const getSession = () => app.runtime.sessions.store.getState().session;
  await screen.findByLabelText('Email');
  app.device.network.intercept = passRequest;
  await submitSignIn(app, user);
  await waitUntil(() => getSession()?.syncStatusStore.getState().isLive);
  return getSession();
}

describe('the next user of a phone', () => {
  test("has none of the previous user's records, drafts or outbox", async () => {
    const { app, company, job, admin } = await launchWithUnsyncedProof();
    await app.session.drafts.save('note', 'Previous draft');
    await signOut(app);

    const session = await signIn(app, company.otherDriver);
    await app.tap('Skip for now');

    expect(await screen.findByText('No jobs on your run')).toBeOnTheScreen();
    expect(JSON.stringify(getRecords(session))).not.toContain(company.driver.id);
    expect(session.drafts.read('note')).toBeUndefined();
    expect(getOutboxItems(session)).toEqual([]);
    expect((await getJob(admin, job)).status).toBe('at_drop');
  });

  test("cannot open the previous user's files", async () => {
    const { app, company, admin } = await launchWithUnsyncedProof();
    const [photoUrl] = getOutboxItems(app.session).at(-1).payload.step.proofs[0].photoUrls;
    const { fileUrl } = await addDocument(admin, 'driver', company.driver, { personal: true });
    const downloadedUri = await app.session.media.getLocalUri(fileUrl);
    await signOut(app);

    const { media } = await signIn(app, company.otherDriver);

    expect(app.device.disk.has(downloadedUri)).toBe(false);
    expect(await media.findLocalUri(photoUrl)).toBeNull();
    await expect(media.getLocalUri(fileUrl)).rejects.toMatchObject({ code: 'not_found' });
  });

  test("finds none of the previous user's temporary files", async () => {
    const { app, company } = await launchWithUnsyncedProof();
    app.device.disk.set('file:///cache/DocumentPicker/refused.pdf', Buffer.from('%PDF'));
    await signOut(app);

    await signIn(app, company.otherDriver);

    expect([...app.device.disk.keys()].filter((uri) => uri.startsWith('file:///cache'))).toEqual(
      [],
    );
  });

  test("sees none of the previous user's notifications", async () => {
    const { app, company } = await launchWithUnsyncedProof();
    const { notifications } = app.device.services;
    await notifications.post({ id: 'message', title: 'Allocator One', body: 'Call me' });
    await signOut(app);

    await signIn(app, company.otherDriver);

    expect(notifications.store.getState().posted).toEqual([]);
  });
});

describe('an unsynced proof', () => {
  test("uploads at its driver's next sign-in, after another user's", async () => {
    const { app, company, job, admin } = await launchWithUnsyncedProof();
    await signOut(app);
    await signIn(app, company.otherDriver);
    await app.runtime.sessions.signOut();

    await waitUntilSynced(await signIn(app, company.driver));

    expect((await getJob(admin, job)).status).toBe('completed');
  });

  test('uploads after its driver is archived and restored', async () => {
    const { app, company, job, admin } = await launchWithUnsyncedProof();
    await setUserArchived(admin, company.driver.id, true);
    await screen.findByText("You've been signed out");
    await setUserArchived(admin, company.driver.id, false);

    await waitUntilSynced(await signIn(app, company.driver));

    expect((await getJob(admin, job)).status).toBe('completed');
  });
});
