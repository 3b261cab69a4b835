import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A TCP proxy to the test database. To a server, stopping it looks like PostgreSQL stopping. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = [];
  const proxy = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(target.port || 5432, target.hostname), socket, () => undefined);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => proxy.close());

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    start: () => once(proxy.listen(url.port, '127.0.0.1'), 'listening'),
    stop() {
      proxy.close();
      for (const socket of sockets.splice(0)) socket.destroy();
    },
  };
}
