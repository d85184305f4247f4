import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { constants as zlibConstants } from 'node:zlib';

import { getRequestListener } from '@hono/node-server';
import compression from 'compression';
import type { Logger } from 'pino';

import { createApp } from './app.js';
import type { Config } from './config.js';
import { openDatabase } from './database/client.js';
import { migrateDatabase } from './database/migrate.js';

/** Longer than a proxy's idle timeout, so that no proxy sends a request on a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
/** Lets the largest batch arrive over a link of 10 kB/s. */
const REQUEST_TIMEOUT_MS = 20 * 60_000;
/** Releases the locks of an instance that froze or lost its network in the middle of a batch. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
/** A busy Node accepts connections slowly, and those beyond its default of 511 can be reset. */
const CONNECTION_BACKLOG = 4096;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

const COMPRESSION_CHUNK_BYTES = 64 * 1024;
/** The default levels make a download 15% smaller, and take two and a half times the CPU time. */
const COMPRESSION_OPTIONS: compression.CompressionOptions = {
  // A smaller response fits in three packets, and compressing it costs as much as its queries.
  threshold: 4096,
  level: 3,
  chunkSize: COMPRESSION_CHUNK_BYTES,
  brotli: {
    chunkSize: COMPRESSION_CHUNK_BYTES,
    params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 },
  },
};

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

interface RunningServer {
  port: number;
  /** Refuses new connections, finishes the requests in progress, and closes the database. */
  stop: () => Promise<void>;
}

async function closeHttpServer(server: Server): Promise<void> {
  // `close` would wait for a keep-alive connection that becomes idle after the call.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/** Checks the media directory, migrates the database, and listens. */
export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const { databaseUrl, mediaDirectory } = config;
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new Error(`MEDIA_DIRECTORY ${mediaDirectory} is not a writable directory.`, {
      cause: error,
    });
  }
  await migrateDatabase(databaseUrl);

  const database = openDatabase(databaseUrl, logger, {
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // A new connection would have to prepare every statement again.
    idleTimeoutMillis: 0,
    // Compiling a query takes longer than running any query of a request. With a page cost below
    // the default, a search without a match reads the table in index order, ten times as slowly.
    options: '-c jit=off -c random_page_cost=4',
  });
  const app = createApp({ database, logger, mediaDirectory }, config);
  const handleRequest = getRequestListener(app.fetch);
  // Hono's `compress` pipes each response through web streams, at several times the CPU time.
  const compressResponse = compression(COMPRESSION_OPTIONS) as Middleware;
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    (request, response) =>
      compressResponse(request, response, () => void handleRequest(request, response)),
  );
  await once(server.listen(config.port, config.listenAddress, CONNECTION_BACKLOG), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    stop: async () => {
      await closeHttpServer(server);
      await database.$client.end();
    },
  };
}
