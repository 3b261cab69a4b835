import { getAdapter } from 'axios';
import { WebSocket } from 'ws';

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
      return socket;
    },
    subscribe: () => () => undefined,
  };
  return network;
}
