import { loadEnvironment, parseConfig } from '../src/config.ts';
import { createDependencies } from '../src/dependencies.ts';
import { runEntryPoint } from '../src/entryPoint.ts';
import { startServer } from '../src/server.ts';
import { prepareDatabase } from './databases.ts';
import { startDemoPositionUpdates } from './demo/positions.ts';
import { seedDemoCompany } from './demo/seed.ts';
import { buildDemoEmail, DEMO_LOGINS, DEMO_PASSWORD } from './logins.ts';

const DEV_DEFAULTS = {
  TOKEN_SECRET: 'development-only-token-secret-0123456789',
  LOG_LEVEL: 'warn',
};

await runEntryPoint(async () => {
  const config = parseConfig({ ...DEV_DEFAULTS, ...loadEnvironment() });
  await prepareDatabase(config.DATABASE_URL);
  const dependencies = await createDependencies(config);
  await seedDemoCompany(dependencies);
  const server = await startServer(dependencies);
  startDemoPositionUpdates(dependencies);

  console.log(`\nTareline server: http://localhost:${server.port}`);
  console.log(`Test logins, with password ${DEMO_PASSWORD}:`);
  for (const { name, description } of DEMO_LOGINS) {
    console.log(`  ${buildDemoEmail(name).padEnd(28)}${description}`);
  }
});
