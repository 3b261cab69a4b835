import { getJob } from '@/server/test/support/apiActions';
import { launchApp } from './testApp';
import { setUpJob } from './testCompany';
import { waitUntil } from './waitUntil';

/** Launches the app on the Load or Unload form of a job with the given `requires`. */
export async function openCaptureForm(formName, requires) {
  const lastStepKind = formName === 'Load' ? 'arrive_pickup' : 'arrive_drop';
  const context = await setUpJob({ plan: { requires }, lastStepKind });
  const app = await launchApp(context.company.driver);
  await app.tap(formName);
  return { ...context, app };
}

/** Returns the job's step of `kind` once the server has stored it. */
export function waitForStep({ allocator, job }, kind) {
  return waitUntil(async () =>
    (await getJob(allocator, job)).steps.find((step) => step.kind === kind),
  );
}
