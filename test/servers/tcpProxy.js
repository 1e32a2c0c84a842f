// A loopback TCP proxy that makes the server behind it look frozen or dead.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { findFreePort } from './resources.js';

/** `target` is `{ host, port }`. `onClientData` receives each chunk that is sent to it. */
export async function startTcpProxy(target, onClientData = () => {}) {
  const port = await findFreePort();
  const sockets = new Set();
  let isFrozen = false;

  function forwardData(from, to) {
    sockets.add(from);
    from.setNoDelay();
    from.on('data', (data) => to.write(data));
    from.on('error', () => to.destroy());
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
    if (isFrozen) from.pause();
  }

  const server = createServer((client) => {
    const upstream = connect(target);
    client.on('data', onClientData);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });

  function freeze() {
    isFrozen = true;
    sockets.forEach((socket) => socket.pause());
  }

  function resume() {
    isFrozen = false;
    sockets.forEach((socket) => socket.resume());
  }

  async function kill() {
    isFrozen = false;
    sockets.forEach((socket) => socket.destroy());
    await once(server.close(), 'close');
  }

  async function restart() {
    await kill();
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  await restart();
  return { port, freeze, resume, kill, restart };
}
