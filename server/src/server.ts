import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import { WebSocketServer } from 'ws';
import { createApp } from './app.ts';
import { StartupError } from './config.ts';
import type { Dependencies } from './dependencies.ts';
import { MAX_CLIENT_FRAME_BYTES } from './domain/limits.ts';
import { listenForChanges } from './modules/live/changeNotifications.ts';
import { LiveHub } from './modules/live/hub.ts';
import { createLiveRoutes } from './modules/live/routes.ts';

/** Longer than the app's position interval and a proxy's idle timeout, so connections are reused. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const SHUTDOWN_GRACE_MS = 5000;

export interface RunningServer {
  port: number;
  /** Closes the sockets, waits for requests in flight, then ends the database pool. */
  close: () => Promise<void>;
}

export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const hub = new LiveHub(dependencies);
  const stopListening = await listenForChanges(dependencies, hub);
  const app = createApp(dependencies).route('/', createLiveRoutes(hub));
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_CLIENT_FRAME_BYTES });
  const options = {
    fetch: app.fetch,
    port: dependencies.config.PORT,
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    websocket: { server: socketServer },
  };

  let httpServer: Server;
  const address = await new Promise<AddressInfo>((resolve, reject) => {
    httpServer = serve(options, resolve) as Server;
    httpServer.once('error', (error) =>
      reject(new StartupError(`Cannot listen on PORT ${options.port} (${error.message})`)),
    );
  });

  return {
    port: address.port,
    async close() {
      hub.close();
      await stopListening();
      // A phone that has lost its signal neither answers a close frame nor finishes an upload.
      const graceTimer = setTimeout(() => {
        for (const socket of socketServer.clients) socket.terminate();
        httpServer.closeAllConnections();
      }, SHUTDOWN_GRACE_MS);
      await promisify(httpServer.close.bind(httpServer))();
      clearTimeout(graceTimer);
      await dependencies.db.$client.end();
    },
  };
}
