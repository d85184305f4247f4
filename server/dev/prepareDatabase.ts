import { pino } from 'pino';

import { openDatabase } from '../src/database/client.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { unwrapQueryError } from '../src/database/queries.js';
import { sites } from '../src/database/schema/security.js';
import { createDatabase } from './databases.js';

/** Creates the database if it is missing, migrates it, and seeds it if it is empty. */
export async function prepareDatabase(databaseUrl: string, mediaDirectory: string): Promise<void> {
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl, pino());
  try {
    if ((await database.$count(sites)) > 0) return;
    // Imported on demand, because most starts find the database seeded.
    const { seedDemoData } = await import('./demo/seedDemoData.js');
    await seedDemoData(database, mediaDirectory);
  } finally {
    await database.$client.end();
  }
}

/** Prints the message of `error`, without a stack trace, and ends the process. */
export function exitWithError(error: unknown): never {
  const cause = unwrapQueryError(error);
  console.error(cause instanceof Error ? cause.message : cause);
  process.exit(1);
}
