import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveStatic from 'serve-static';

import { createPrintMiddleware } from './print-middleware';

const BUILD_DIRECTORY = path.join(__dirname, '../dist');

/** Serves dev/dist and the print endpoint, and resolves to the origin. Port 0 selects a free one. */
export async function startStaticServer(port: number): Promise<string> {
  if (!existsSync(BUILD_DIRECTORY))
    throw new Error('dev/dist is missing. Run `npm run build:web`.');
  const printMiddleware = createPrintMiddleware();
  const staticMiddleware = serveStatic(BUILD_DIRECTORY);
  const server = createServer((request, response) =>
    printMiddleware(request, response, () =>
      staticMiddleware(request, response, () => response.writeHead(404).end()),
    ),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return `http://localhost:${(server.address() as AddressInfo).port}`;
}
