// The server of one Playwright worker. It loads its modules once, and creates a new app for each test.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { pino } from 'pino';

import type { Config } from '../src/config.js';
import { openDatabase } from '../src/database/client.js';
import { createDevApp } from './devApp.js';

type TestSettings = Pick<Config, 'databaseUrl' | 'mediaDirectory'>;

const logger = pino({ level: 'warn' });

/** Sends its port to the parent process, and serves until the parent's next message. */
async function serveTest({ databaseUrl, mediaDirectory }: TestSettings): Promise<void> {
  const database = openDatabase(databaseUrl, logger);
  const handleRequest = getRequestListener(
    createDevApp({ database, logger, mediaDirectory }).fetch,
  );
  const server = createServer((request, response) => void handleRequest(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.send?.((server.address() as AddressInfo).port);

  await once(process, 'message');
  // Otherwise the requests that a fault left unanswered would keep the server open.
  server.close().closeAllConnections();
  await database.$client.end();
}

process.on('disconnect', () => process.exit());
for (;;) {
  process.send?.('idle');
  const [settings] = (await once(process, 'message')) as [TestSettings];
  await serveTest(settings);
}
