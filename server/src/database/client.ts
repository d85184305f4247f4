import { sql, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { PgDialect, type PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTION_COUNT = 10;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** TCP keep-alive fails a query whose database host vanished without closing the connection. */
export const CONNECTION_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

/** A connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type DatabasePool = Database & { $client: pg.Pool };

const dialect = new PgDialect(DRIZZLE_OPTIONS);

/** Returns `fragment` as text that Drizzle need not build again, unless it has parameters. */
export function prerenderSql(fragment: SQL): SQL {
  const query = dialect.sqlToQuery(fragment);
  return query.params.length === 0 ? sql.raw(query.sql) : fragment;
}

/**
 * Drizzle's `transaction` never releases a pooled connection on which BEGIN fails, so restarts of
 * PostgreSQL would exhaust the pool. This one manages the connection itself.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, Database>();
  return async (run, config) => {
    const client = await pool.connect();
    try {
      const database = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      databasesByClient.set(client, database);
      return await database.transaction(run, config);
    } finally {
      client.release();
    }
  };
}

/** Opens a connection pool. `database.$client.end()` closes it. */
export function openDatabase(
  databaseUrl: string,
  logger: Logger,
  poolOptions: pg.PoolConfig = {},
): DatabasePool {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    ...poolOptions,
  });
  // An `error` event without a listener would end the process when PostgreSQL restarts.
  const logConnectionError = (error: Error): void => {
    logger.warn(`PostgreSQL connection lost: ${error.message}`);
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const database: DatabasePool = drizzle(pool, DRIZZLE_OPTIONS);
  database.transaction = createTransactionRunner(pool);
  return database;
}
