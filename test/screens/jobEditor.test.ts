import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { editJob, getJob, getWorkingSet } from '@/server/test/support/apiActions';
import { PDF_CONTENT } from '@/server/test/support/documentActions';
import { launchApp } from '../support/testApp';
import { saveRecord, setUpCompany, setUpJob } from '../support/testCompany';
import { getOutboxItems, waitUntilSynced } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

async function openEditor(plan) {
  const setup = await setUpJob({ plan });
  const url = `/allocator/jobs/${setup.job.id}/edit`;
  return { ...setup, url, app: await launchApp(setup.company.admin, { url }) };
}

async function submitForm(app, label) {
  const formPathname = app.getPathname();
  await app.tap(label);
  await waitUntil(() => app.getPathname() !== formPathname);
}

async function fixRefusedItem(app) {
  app.device.setOffline(false);
  await waitUntil(() => getOutboxItems(app.session)[0]?.failure);
  act(() => router.push('/sync'));
  await app.tap('Fix');
}

async function fillRequiredFields(app) {
  await app.fill('Customer', 'Metro Paving');
  await app.fill('Product', 'Sand');
  await app.fill('Quantity', '30');
}

describe('creating', () => {
  test('queues several loads with an overnight window as one item', async () => {
    const { company, allocator } = await setUpCompany();
    const url = `/allocator/jobs/create?driverId=${company.driver.id}&date=2030-06-10`;
    const app = await launchApp(company.allocator, { url });
    app.device.setOffline(true);

    await fillRequiredFields(app);
    await app.tap('From');
    await app.fill('Choose a time', '22:00');
    await app.tap('Until');
    await app.fill('Choose a time', '02:00');
    await app.tap('More loads');
    await submitForm(app, 'Create 2 loads');
    expect(getOutboxItems(app.session)).toHaveLength(1);

    app.device.setOffline(false);
    await waitUntilSynced(app.session);
    const expectedJob = {
      driverId: company.driver.id,
      windowStart: '2030-06-10T12:00:00.000Z',
      windowEnd: '2030-06-10T16:00:00.000Z',
    };
    expect((await getWorkingSet(allocator)).jobs).toMatchObject([expectedJob, expectedJob]);
  });

  test('attaches a chosen document to every load', async () => {
    const { company, allocator } = await setUpCompany();
    const app = await launchApp(company.allocator, { url: '/allocator/jobs/create' });
    const file = { uri: 'file:///cache/plan.pdf', name: 'Site plan.pdf', mime: 'application/pdf' };
    app.device.disk.set(file.uri, PDF_CONTENT);
    app.device.services.documentPicker.pickFile.mockResolvedValue({
      ...file,
      sizeBytes: PDF_CONTENT.length,
    });

    await fillRequiredFields(app);
    for (const name of ['More loads', 'Choose a file']) await app.tap(name);
    await screen.findByText('Site plan');
    await submitForm(app, 'Create 2 loads');
    await waitUntilSynced(app.session);

    const expectedJob = { documents: [{ title: 'Site plan' }] };
    expect((await getWorkingSet(allocator)).jobs).toMatchObject([expectedJob, expectedJob]);
  });

  test('duplicates the plan of a completed job without its steps', async () => {
    const { company, allocator, job } = await setUpJob({ lastStepKind: 'complete' });
    const url = `/allocator/jobs/create?copyFrom=${job.id}`;
    const app = await launchApp(company.allocator, { url });

    await submitForm(app, 'Create job');
    await waitUntilSynced(app.session);

    expect((await getWorkingSet(allocator)).jobs.find(({ id }) => id !== job.id)).toMatchObject({
      copiedFromJobId: job.id,
      loadLines: job.loadLines,
      steps: [],
    });
  });

  test('keeps a draft through a restart, until the job is created', async () => {
    const { company } = await setUpCompany();
    const firstApp = await launchApp(company.allocator, { url: '/allocator/jobs/create' });
    await fillRequiredFields(firstApp);

    const app = await firstApp.restart('/allocator/jobs/create');
    expect(await screen.findByLabelText('Customer')).toHaveDisplayValue('Metro Paving');

    await submitForm(app, 'Create job');
    act(() => router.push('/allocator/jobs/create'));
    expect(await screen.findByLabelText('Customer')).toHaveDisplayValue('');
  });

  test('names the refused field and keeps the others', async () => {
    const { company, allocator } = await setUpCompany();
    const url = `/allocator/jobs/create?driverId=${company.driver.id}`;
    const app = await launchApp(company.allocator, { url });
    app.device.setOffline(true);
    await fillRequiredFields(app);
    await submitForm(app, 'Create job');
    await saveRecord(company, 'users', { archivedAt: new Date().toISOString() }, company.driver.id);

    await fixRefusedItem(app);
    await screen.findByText('Not saved: check Driver');
    expect(screen.getByRole('alert')).toHaveTextContent('No longer available. Choose another.');
    await app.tap('Driver: Driver One');
    await app.tap('Driver Two');
    await submitForm(app, 'Create job');
    await waitUntilSynced(app.session);

    expect((await getWorkingSet(allocator)).jobs).toMatchObject([
      { customer: 'Metro Paving', driverId: company.otherDriver.id },
    ]);
  });
});

describe('editing', () => {
  test('changes only the edited field', async () => {
    const { app, allocator, job } = await openEditor({ windowStart: '2030-06-10T12:00:30.000Z' });

    await app.fill('Notes', 'Use gate 2');
    await submitForm(app, 'Save changes');
    await waitUntilSynced(app.session);

    expect((await getJob(allocator, job)).changedFields).toEqual(['notes']);
  });

  test('forgets a discarded draft', async () => {
    const { app, url } = await openEditor({ notes: 'Use gate 1' });
    await app.fill('Notes', 'Use gate 2');

    await app.tap('Discard draft');
    await submitForm(app, 'Discard');
    act(() => router.push(url));

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Use gate 1');
  });

  test('replaces a load line', async () => {
    const { app, allocator, job } = await openEditor();

    await app.tap('Add another product');
    await app.fill('Product 2', 'Sand');
    await app.fill('Quantity 2', '12');
    await app.tap('Remove product 1');
    await submitForm(app, 'Save changes');
    await waitUntilSynced(app.session);

    const { loadLines } = await getJob(allocator, job);
    expect(loadLines).toMatchObject([{ product: 'Sand', plannedQty: 12 }]);
  });

  test("merges another allocator's live change with what was typed", async () => {
    const { app, allocator, job } = await openEditor();
    await app.fill('Notes', 'Use gate 2');

    const loadLines = [{ ...job.loadLines[0], plannedQty: 25 }];
    await editJob(allocator, job, { notes: 'Use gate 5', loadLines });
    expect(await screen.findByText('Use gate 5')).toBeOnTheScreen();
    await screen.findByDisplayValue('25');
    await submitForm(app, 'Save changes');
    await waitUntilSynced(app.session);

    expect(await getJob(allocator, job)).toMatchObject({ notes: 'Use gate 2', loadLines });
  });

  test("takes the other allocator's value on request", async () => {
    const { app, allocator, job } = await openEditor();
    await app.fill('Notes', 'Use gate 2');
    await editJob(allocator, job, { notes: 'Use gate 5' });

    await app.tap('Use theirs');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Use gate 5');
  });

  test('reopens a queued edit that got 409 on top of the newer version', async () => {
    const { app, allocator, job } = await openEditor();
    app.device.setOffline(true);
    await app.fill('Notes', 'Use gate 2');
    await submitForm(app, 'Save changes');
    await editJob(allocator, job, { customer: 'Metro Paving' });

    await fixRefusedItem(app);
    await screen.findByDisplayValue('Metro Paving');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Use gate 2');
    await submitForm(app, 'Save changes');
    await waitUntilSynced(app.session);

    expect(await getJob(allocator, job)).toMatchObject({
      customer: 'Metro Paving',
      notes: 'Use gate 2',
    });
  });

  test("syncs the user's own queued edits without a conflict", async () => {
    const { app, allocator, job, url } = await openEditor();
    app.device.setOffline(true);
    await app.fill('Notes', 'Use gate 2');
    await submitForm(app, 'Save changes');
    act(() => router.push(url));
    await app.fill('Customer', 'Metro Paving');
    await submitForm(app, 'Save changes');

    app.device.setOffline(false);
    await waitUntilSynced(app.session);

    expect(await getJob(allocator, job)).toMatchObject({
      customer: 'Metro Paving',
      notes: 'Use gate 2',
    });
  });
});

describe('a refused edit with a later edit queued behind it', () => {
  async function openRefusedEdits() {
    const setup = await openEditor();
    const { app, allocator, job, url } = setup;
    app.device.setOffline(true);
    await app.fill('Notes', 'Use gate 2');
    await app.fill('Quantity', '25');
    await submitForm(app, 'Save changes');
    act(() => router.push(url));
    await app.fill('Notes', 'Use gate 3');
    await submitForm(app, 'Save changes');
    await editJob(allocator, job, { customer: 'Metro Paving' });
    await fixRefusedItem(app);
    await screen.findByDisplayValue('Metro Paving');
    return setup;
  }

  test('syncs both edits with one fix, and the later value wins', async () => {
    const { app, allocator, job } = await openRefusedEdits();

    await submitForm(app, 'Save changes');
    await waitUntilSynced(app.session);

    expect(await getJob(allocator, job)).toMatchObject({
      customer: 'Metro Paving',
      notes: 'Use gate 3',
      loadLines: [{ plannedQty: 25 }],
    });
  });

  test('does not list the later edit as a remote change', async () => {
    await openRefusedEdits();

    expect(screen.getByText('Metro Paving')).toBeOnTheScreen();
    expect(screen.queryByText('Use gate 3')).toBeNull();
  });
});
