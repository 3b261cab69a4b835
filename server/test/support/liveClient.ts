import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

/** Opens /live and collects its messages until the test ends. */
export async function openLiveSocket(serverUrl) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/live`);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  const closed = once(socket, 'close').then(([code, reason]) => ({ code, reason: String(reason) }));
  onTestFinished(() => socket.close());
  await once(socket, 'open');
  return {
    socket,
    messages,
    closed,
    send: (message) => socket.send(JSON.stringify(message)),
    waitForMessage: (type) =>
      vi.waitUntil(() => messages.find((message) => message.type === type), {
        timeout: 10_000,
        interval: 10,
      }),
  };
}

/** Opens an authenticated socket that has caught up with the client's company. */
export async function connectLive(serverUrl, client) {
  const { cursor } = (await client.get('/sync')).body;
  const live = await openLiveSocket(serverUrl);
  live.send({ type: 'authenticate', accessToken: client.accessToken, cursor });
  await live.waitForMessage('ready');
  return { ...live, cursor };
}
