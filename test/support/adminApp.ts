import { screen } from '@testing-library/react-native';
import { getWorkingSet } from '@/server/test/support/apiActions';
import { launchApp } from './testApp';
import { setUpCompany } from './testCompany';
import { waitUntilSynced } from './testRuntime';

/** Launches the app as the admin of a new company, at the URL that `buildUrl` returns for it. */
export async function launchAdminApp(buildUrl) {
  const { company, allocator } = await setUpCompany();
  const app = await launchApp(company.admin, { url: buildUrl(company) });

  /** Waits for the toast `message` and an empty outbox, then returns the server's records. */
  async function getSavedRecords(message) {
    await screen.findByText(message);
    await waitUntilSynced(app.session);
    return getWorkingSet(allocator);
  }

  return { app, company, getSavedRecords };
}
