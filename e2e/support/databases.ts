import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { Client, type QueryResultRow } from 'pg';

import { SERVER_DIRECTORY } from './paths';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/keyway_dev';

const envFilePath = path.join(SERVER_DIRECTORY, '.env');
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

/** Returns the URL of `databaseName` on the PostgreSQL server that `DATABASE_URL` names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export function createDatabaseName(): string {
  return `keyway_e2e_${randomBytes(6).toString('hex')}`;
}

export async function runWithClient<Result>(
  databaseName: string,
  run: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}

export async function runQuery<Row extends QueryResultRow>(
  databaseName: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  return (await runWithClient(databaseName, (client) => client.query<Row>(sql, parameters))).rows;
}

/** Copies `templateName`, which must have no open connection, and returns the copy's name. */
export async function copyDatabase(templateName: string): Promise<string> {
  const databaseName = createDatabaseName();
  await runQuery('postgres', `CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  return databaseName;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runQuery('postgres', `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
}
