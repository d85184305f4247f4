import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

/** Applies the pending migrations. An advisory lock serializes instances that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('keyway.migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
