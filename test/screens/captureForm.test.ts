import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { buildProof, editJob, getWorkingSet, PNG_BASE64 } from '@/server/test/support/apiActions';
import { openCaptureForm, waitForStep } from '../support/captureActions';
import { launchApp } from '../support/testApp';
import { setUpJob } from '../support/testCompany';
import { getOutboxItems, getRecords } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

describe('quantities', () => {
  test('stores the chosen unit', async () => {
    const { app, ...context } = await openCaptureForm('Load', { quantities: true });
    await app.tap('Unit: t');
    await app.tap('Kilograms');
    await app.fill('Road base quantity', '19,500');
    await app.tap('Confirm load');
    expect((await waitForStep(context, 'load')).quantities).toMatchObject([
      { quantity: 19_500, unit: 'kg' },
    ]);
  });

  test('moves focus from the last quantity to the docket number', async () => {
    await openCaptureForm('Load', { quantities: true, docket: true });
    fireEvent(await screen.findByLabelText('Road base quantity'), 'submitEditing');
    const getFocusedLabel = () =>
      TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
    expect(await waitUntil(getFocusedLabel)).toBe('Docket number');
  });

  test('asks for confirmation of a pickup more than 50% off the plan', async () => {
    const { app } = await openCaptureForm('Load', { quantities: true });
    await app.fill('Road base quantity', '195');
    await app.tap('Confirm load');
    expect(
      await screen.findByText('You entered 195 t of Road base. The plan is 20 t.'),
    ).toBeOnTheScreen();
  });
});

describe('photos and signatures', () => {
  test('restores the draft and attaches the photo once after the app is killed behind the camera', async () => {
    const { app } = await openCaptureForm('Load', { docket: true });
    const { camera } = app.device.services;
    await app.fill('Docket number', 'NQ1');
    camera.takePhoto.mockReturnValueOnce(new Promise(() => undefined));
    await app.tap('Take a photo of the docket');
    await waitUntil(() => camera.takePhoto.mock.calls.length > 0);
    camera.recoverPhoto.mockResolvedValue(camera.createPhoto());

    const restartedApp = await app.restart();
    await restartedApp.tap('Load');
    await screen.findByLabelText('Open photo 1');
    await restartedApp.tap('Back');
    await restartedApp.tap('Load');

    expect(await screen.findByDisplayValue('NQ1')).toBeOnTheScreen();
    expect(await screen.findAllByLabelText(/^Photo \d/)).toHaveLength(1);
  });

  test('offers the system settings when camera permission is denied', async () => {
    const { app } = await openCaptureForm('Load', { docket: true });
    app.device.services.camera.takePhoto.mockResolvedValue({ status: 'denied' });
    await app.tap('Take a photo of the docket');
    await screen.findByText('Camera access is off');
    await app.tap('Open Settings');
    expect(app.device.services.lifecycle.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('refuses an untouched signature pad', async () => {
    const { app } = await openCaptureForm('Unload', { pod: true });
    await app.tap('Get a signature');
    await app.tap('Save signature');
    expect(await screen.findByText('Sign in the box first')).toBeOnTheScreen();
  });

  test('refuses a signature pad that was signed and cleared', async () => {
    const { app } = await openCaptureForm('Unload', { pod: true });
    await app.tap('Get a signature');
    fireEvent.press(await screen.findByLabelText('Signature pad'));
    await app.tap('Clear');
    await app.tap('Save signature');
    expect(await screen.findByText('Sign in the box first')).toBeOnTheScreen();
  });

  test('completes with only a photo when no signer is available', async () => {
    const { app, ...context } = await openCaptureForm('Unload', { pod: true });
    await app.tap('No signer available');
    await app.takePhoto('Take a photo of the load');
    await app.tap('Complete');
    expect((await waitForStep(context, 'complete')).proofs).toMatchObject([
      { noSignerAvailable: true, signerName: null, signatureUrl: null },
    ]);
  });

  test.each(['Proof of delivery photo 1', 'Signature'])(
    "downloads %s with the allocator's credentials",
    async (label) => {
      const buildCaptures = async (_job, driver) => ({
        complete: { proofs: [await buildProof(driver, 'pod')] },
      });
      const { company, job } = await setUpJob({ lastStepKind: 'complete', buildCaptures });
      const app = await launchApp(company.allocator, { url: `/allocator/jobs/${job.id}` });
      const [{ uri }] = (await screen.findByLabelText(label)).props.source;
      expect(app.device.disk.get(uri).toString('base64')).toBe(PNG_BASE64);
    },
  );
});

describe('submitting', () => {
  test('queues one step when Complete is tapped twice', async () => {
    const { app } = await openCaptureForm('Unload', {});
    app.device.setOffline(true);
    const button = await screen.findByRole('button', { name: 'Complete' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Job completed');
    expect(getOutboxItems(app.session).filter(({ entity }) => entity === 'jobStep')).toHaveLength(
      1,
    );
  });

  test('reports a failed storage write and keeps the status', async () => {
    const { app, job } = await openCaptureForm('Unload', {});
    app.device.services.storage.isFull = true;
    await app.tap('Complete');
    await screen.findByText("Couldn't save on this phone");
    expect(getRecords(app.session).jobs[job.id].status).toBe('at_drop');
  });

  test('keeps a failed checklist attempt beside the passed one', async () => {
    const { app, company, driver, ...context } = await openCaptureForm('Load', {});
    const requires = {
      ...context.job.requires,
      checklistTemplateIds: [company.restraintTemplate.id],
    };
    await editJob(context.allocator, context.job, { requires });
    for (const name of ['Check 1 item', 'No', 'Fail and report', 'Check again', 'Yes'])
      await app.tap(name);
    await screen.findByText('Done');
    await app.tap('Confirm load');
    await waitForStep(context, 'load');
    const attempts = (await getWorkingSet(driver)).checklistResults.filter(
      ({ type }) => type === 'load_restraint',
    );
    expect(attempts.map(({ result }) => result).sort()).toEqual(['failed', 'passed']);
  });
});
