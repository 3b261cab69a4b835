import { loadEnvironment, parseConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { assertDatabaseReachable, runEntryPoint } from './entryPoint.ts';
import { startServer } from './server.ts';

await runEntryPoint(async () => {
  const dependencies = createDependencies(parseConfig(loadEnvironment()));
  await assertDatabaseReachable(dependencies.db);
  const server = await startServer(dependencies);
  dependencies.logger.info({ port: server.port }, 'listening');
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.close());
});
