import { serve } from '@hono/node-server';
import { pino } from 'pino';

import { openDatabase } from '../src/database/client.js';
import { loadDevConfig } from './databases.js';
import { createDevApp } from './devApp.js';
import { exitWithError, prepareDatabase } from './prepareDatabase.js';

try {
  const config = loadDevConfig();
  const logger = pino({ level: config.logLevel });
  await prepareDatabase(config.databaseUrl, config.mediaDirectory);
  const app = createDevApp({
    database: openDatabase(config.databaseUrl, logger),
    logger,
    mediaDirectory: config.mediaDirectory,
  });

  // Idle connections stay open: a test's device, blocked in SQLite, would not notice one closing.
  const serverOptions = { keepAliveTimeout: 0 };
  const server = serve({ fetch: app.fetch, port: config.port, serverOptions }, ({ port }) => {
    console.log(`Keyway development server listening on http://localhost:${port}`);
  });
  server.on('error', exitWithError);
} catch (error) {
  exitWithError(error);
}
