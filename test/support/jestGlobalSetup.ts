import { startServerProcess } from './serverProcess';

export default async function startSharedServer() {
  globalThis.testServer = await startServerProcess();
  process.env.TEST_API_URL = globalThis.testServer.apiUrl;
  process.env.TEST_FIXTURE_URL = globalThis.testServer.fixtureUrl;
}
