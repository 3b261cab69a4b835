import { writeFile } from 'node:fs/promises';
import { clientMessageSchema, serverMessageSchema } from '../src/modules/live/schemas.ts';
import { apiRoutes } from '../src/routes.ts';

apiRoutes.openAPIRegistry.register('LiveClientMessage', clientMessageSchema);
apiRoutes.openAPIRegistry.register('LiveServerMessage', serverMessageSchema);

const document = apiRoutes.getOpenAPI31Document({
  openapi: '3.1.0',
  info: {
    title: 'Tareline API',
    version: '1.0.0',
    description:
      'The WebSocket at /live exchanges LiveClientMessage and LiveServerMessage as JSON.',
  },
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
