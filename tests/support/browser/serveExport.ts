import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

const EXPORT_DIRECTORY = path.join(__dirname, '../../../dev/dist');

export interface ExportServer {
  baseUrl: string;
  close: () => void;
}

/** Serves the output of `npm run build:dev` on a free loopback port. */
export async function serveExport(): Promise<ExportServer> {
  if (!existsSync(path.join(EXPORT_DIRECTORY, 'index.html'))) {
    throw new Error(`${EXPORT_DIRECTORY} has no index.html. Run "npm run build:dev" first.`);
  }
  // Ids contain dots, so a route such as /accessory/lamp.lightbulb must also get index.html.
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, ignores: false }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
