import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

/** Serves a folder on a free port. The default is the app's release build. */
export async function serveBuild(folder = path.resolve(__dirname, '../dist')) {
  // Cached for good, as an installed app's files are.
  const server = http.createServer(sirv(folder, { maxAge: 31_536_000, immutable: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
