import { screen, waitFor } from '@testing-library/react-native';
import { MAX_DOCUMENT_BYTES } from '@/server/src/domain/limits';
import { createJob, getJob, getWorkingSet, PNG_BASE64 } from '@/server/test/support/apiActions';
import {
  addDocument,
  PDF_CONTENT,
  uploadDocumentFile,
} from '@/server/test/support/documentActions';
import { pickDocumentDraft, queueDocuments } from '@/services/documents/documentDrafts';
import { createFakePdfViewer } from '../support/fakes/pdfViewer';
import { launchApp } from '../support/testApp';
import { setUpCompany, setUpJob } from '../support/testCompany';
import { createTestDevice } from '../support/testDevice';
import { getOutboxItems, startSignedInRuntime, waitUntilSynced } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

function offerFile(device, overrides = {}) {
  const uri = 'file:///cache/picked';
  device.disk.set(uri, PDF_CONTENT);
  device.services.documentPicker.pickFile.mockResolvedValue({
    uri,
    name: 'Rego_papers.pdf',
    mime: 'application/pdf',
    sizeBytes: PDF_CONTENT.length,
    ...overrides,
  });
}

/** Opens a job whose origin has one document, and goes offline once that is downloaded. */
async function launchOfflineWithDocument({ platform = 'ios', content = PDF_CONTENT } = {}) {
  const { company, allocator, job } = await setUpJob();
  const fileUrl = await uploadDocumentFile(allocator, content);
  await addDocument(allocator, 'location', company.origin, { title: 'Rules 1/2', fileUrl });
  const device = createTestDevice({ pdfViewer: createFakePdfViewer(platform) });
  const app = await launchApp(company.driver, { url: `/driver/jobs/${job.id}`, device });
  await screen.findByText('Saved on this phone');
  device.setOffline(true);
  return app;
}

describe('a driver', () => {
  test('opens a PDF offline, from a copy that sign-out deletes', async () => {
    const app = await launchOfflineWithDocument();
    await app.tap(/Rules/);
    const uri = (await screen.findByTestId('pdf-view')).props.children;
    expect(uri).toMatch(/\/Rules-1-2\.pdf$/);
    expect(app.device.disk.get(uri)).toEqual(PDF_CONTENT);
    await app.runtime.sessions.signOut();
    expect([...app.device.disk.keys()]).toEqual([]);
  });

  test('opens an image offline', async () => {
    const app = await launchOfflineWithDocument({ content: Buffer.from(PNG_BASE64, 'base64') });
    await app.tap(/Rules/);
    const [savedUri] = app.device.disk.keys();
    await waitFor(() =>
      expect(screen.getAllByLabelText('Rules 1/2').at(-1)).toHaveProp('source', [
        { uri: savedUri },
      ]),
    );
  });

  test('can retry when Android has no PDF app', async () => {
    const app = await launchOfflineWithDocument({ platform: 'android' });
    const { openFile } = app.device.services.pdfViewer;
    openFile.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await app.tap(/Rules/);
    await screen.findByText("Couldn't open this PDF");
    await app.tap('Retry');
    await waitUntil(() => !screen.queryByRole('button', { name: 'Close' }));
    expect(openFile).toHaveBeenCalledTimes(2);
  });

  test('filters and searches the Documents tab', async () => {
    const { company, allocator, job } = await setUpJob();
    await addDocument(allocator, 'job', job, { title: 'Purchase order' });
    await addDocument(allocator, 'vehicle', company.otherVehicle, { title: 'Rego papers' });
    const app = await launchApp(company.driver, { url: '/driver/documents' });
    await app.tap('Job');
    await screen.findByText('Purchase order');
    expect(screen.queryByText('Rego papers')).toBeNull();

    await app.tap('All');
    await app.fill('Search documents', 'xn 08');
    await screen.findByText('Rego papers');
    expect(screen.queryByText('Purchase order')).toBeNull();
    expect(screen.getByText('Tap to download')).toBeOnTheScreen();
  });
});

describe('an allocator', () => {
  test('adds a document offline, and it uploads on reconnection', async () => {
    const { company, driver } = await setUpCompany();
    const app = await launchApp(company.allocator, { url: '/allocator/documents' });
    app.device.setOffline(true);
    offerFile(app.device);
    await app.tap('Add document');
    await app.tap('Choose a file');
    await screen.findByDisplayValue('Rego papers');
    await app.tap('Vehicle');
    await app.tap('Which vehicle');
    await app.tap('XQ41TR');
    await app.tap('Save document');
    await screen.findByText('Waiting to upload');

    app.device.setOffline(false);
    await waitUntilSynced(app.session);
    expect((await getWorkingSet(driver)).documents).toMatchObject([
      { title: 'Rego papers', ownerId: company.vehicle.id, personal: false },
    ]);
  });

  test("as an admin, adds a driver's document as personal by default", async () => {
    const { company, driver } = await setUpCompany();
    const url = `/allocator/documents/create?ownerType=driver&ownerId=${company.driver.id}`;
    const app = await launchApp(company.admin, { url });
    offerFile(app.device);
    await app.tap('Choose a file');
    await screen.findByDisplayValue('Rego papers');
    await app.tap('Save document');
    const document = await waitUntil(async () => (await getWorkingSet(driver)).documents[0]);
    expect(document.personal).toBe(true);
  });

  test('is told that a file is too large before anything is queued', async () => {
    const { company } = await setUpCompany();
    const app = await launchApp(company.allocator, { url: '/allocator/documents/create' });
    offerFile(app.device, { sizeBytes: MAX_DOCUMENT_BYTES + 1 });
    await app.tap('Choose a file');
    await screen.findByText('That file is over 25 MB. Choose a smaller one.');
    expect([...app.device.disk.keys()]).toEqual(['file:///cache/picked']);
  });

  test('removes a document after confirming', async () => {
    const { company, allocator } = await setUpCompany();
    await addDocument(allocator, 'location', company.origin);
    const app = await launchApp(company.allocator, { url: '/allocator/documents' });
    await app.tap('Remove Site rules');
    expect(getOutboxItems(app.session)).toEqual([]);
    await app.tap('Remove document');
    await screen.findByText('No documents');
    await waitUntilSynced(app.session);
    expect((await getWorkingSet(allocator)).documents).toEqual([]);
  });

  test('uploads one file once for several jobs', async () => {
    const { company, allocator } = await setUpCompany();
    const jobs = [await createJob(allocator, company), await createJob(allocator, company)];
    const { session, device } = await startSignedInRuntime(company.allocator);
    offerFile(device);
    const { draft } = await pickDocumentDraft(session);
    for (const job of jobs) await queueDocuments(session, 'job', job.id, [draft]);
    await waitUntilSynced(session);
    for (const job of jobs) expect((await getJob(allocator, job)).documents).toMatchObject([draft]);
    expect(device.network.requests.filter((request) => request === 'POST /media')).toHaveLength(1);
  });
});
