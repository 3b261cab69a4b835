import { upgradeWebSocket } from '@hono/node-server';
import { createRouter, type Router } from '../../http/router.ts';
import type { LiveConnection } from './connection.ts';
import type { LiveHub } from './hub.ts';

export function createLiveRoutes(hub: LiveHub): Router {
  const routes = createRouter();
  routes.get(
    '/live',
    upgradeWebSocket(() => {
      let connection: LiveConnection;
      return {
        onOpen: (_event, socket) => {
          connection = hub.addConnection(socket);
        },
        onMessage: (event) => void connection.receiveFrame(event.data),
        onClose: () => hub.removeConnection(connection),
      };
    }),
  );
  return routes;
}
