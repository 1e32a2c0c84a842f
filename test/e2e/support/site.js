// Serves the browser build on a free loopback port.
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Resolves with `{ url, port, stop }`. */
export async function startHttpServer(handleRequest, port = 0) {
  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: server.address().port,
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export function startSite() {
  return startHttpServer(sirv('dist/demo', { single: true, dotfiles: true, dev: true }));
}
