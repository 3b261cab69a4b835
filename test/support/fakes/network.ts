import { getAdapter } from 'axios';
import { WebSocket } from 'ws';
import { addFinalCleanup } from '../cleanups';

/** A closing handshake that outlasts its test file would keep the Jest worker alive for 30 s. */
async function terminateSocket(socket) {
  if (socket.readyState === WebSocket.CLOSED) return;
  await new Promise((resolve) => socket.once('close', resolve).terminate());
}

/** Real HTTP and WebSocket traffic. Tests replace `intercept` or `openSocket` to inject faults. */
export function createTestNetwork() {
  const sendToServer = getAdapter('http');
  const network = {
    /** Every request, as "METHOD /path". */
    requests: [],
    sockets: [],
    intercept: (_config, send) => send(),
    sendRequest(config) {
      network.requests.push(`${config.method.toUpperCase()} ${config.url}`);
      return network.intercept(config, (overrides) =>
        sendToServer({ ...config, proxy: false, ...overrides }),
      );
    },
    openSocket(url) {
      // A `ws` error event with no listener would throw. The close event follows it.
      const socket = new WebSocket(url).on('error', () => undefined);
      network.sockets.push(socket);
      addFinalCleanup(() => terminateSocket(socket));
      return socket;
    },
    subscribe: () => () => undefined,
  };
  return network;
}
