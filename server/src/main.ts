import { serve } from '@hono/node-server';
import { pino } from 'pino';

import { createApp } from './app.js';
import { loadConfig } from './config.js';
import { openDatabase } from './database/client.js';
import { migrateDatabase } from './database/migrate.js';

const config = loadConfig();
const logger = pino({ level: config.logLevel });

await migrateDatabase(config.databaseUrl);
const app = createApp({
  database: openDatabase(config.databaseUrl, logger),
  logger,
  mediaDirectory: config.mediaDirectory,
});

serve({ fetch: app.fetch, port: config.port }, ({ port }) => {
  logger.info({ port }, 'Listening');
});
