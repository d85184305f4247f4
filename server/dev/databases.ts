import pg from 'pg';

import { loadConfig, type Config } from '../src/config.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/keyway_dev';
const CONNECTION_TIMEOUT_MS = 5000;
const INSUFFICIENT_PRIVILEGE_SQL_STATE = '42501';
const SETTING_ADVICE =
  'set DATABASE_URL in the environment or in server/.env (see server/.env.example).';

export function loadDevConfig(): Config {
  return loadConfig({ DATABASE_URL: DEFAULT_DATABASE_URL, LOG_LEVEL: 'warn' });
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs `run` on the `postgres` database of the same server. Its errors say what to do next. */
async function runMaintenance(
  databaseUrl: string,
  run: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const { host, username } = new URL(databaseUrl);
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw new Error(
      error instanceof pg.DatabaseError
        ? `PostgreSQL at ${host} refused the login (${error.message}). To use another user or password, ${SETTING_ADVICE}`
        : `Cannot connect to PostgreSQL at ${host}. Start it, or ${SETTING_ADVICE}`,
    );
  });
  try {
    await run(client);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_SQL_STATE) {
      throw new Error(
        `PostgreSQL refused the role "${username}" (${error.message}). Run "ALTER ROLE ${username} CREATEDB" as a superuser, or ${SETTING_ADVICE}`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

/** Creates the database of `databaseUrl` as a copy of `templateName`, unless it exists. */
export function createDatabase(databaseUrl: string, templateName = 'template0'): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runMaintenance(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runMaintenance(databaseUrl, (client) =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}
