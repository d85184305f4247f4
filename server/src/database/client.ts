import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

/** A connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/** Opens a connection pool. `database.$client.end()` closes it. */
export function openDatabase(databaseUrl: string, logger: Logger): Database & { $client: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An `error` event without a listener would end the process when PostgreSQL restarts.
  const logConnectionError = (error: Error): void => {
    logger.warn(`PostgreSQL connection lost: ${error.message}`);
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}
