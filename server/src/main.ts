import { loadEnvironment, parseConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { assertDatabaseMigrated, assertDatabaseReachable, runEntryPoint } from './entryPoint.ts';
import { startPruning } from './modules/maintenance/pruning.ts';
import { startServer } from './server.ts';

await runEntryPoint(async () => {
  const dependencies = await createDependencies(parseConfig(loadEnvironment()));
  await assertDatabaseReachable(dependencies.db);
  await assertDatabaseMigrated(dependencies.db);
  const server = await startServer(dependencies);
  dependencies.logger.info({ port: server.port }, 'listening');
  startPruning(dependencies);
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.close());
});
