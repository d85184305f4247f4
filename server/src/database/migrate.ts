import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { noop } from 'es-toolkit';
import pg from 'pg';

import { CONNECTION_OPTIONS } from './client.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

/** Applies the pending migrations, all or none. A lock serializes instances that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
  // A lost connection also rejects the running query.
  client.on('error', noop);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('keyway.migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
