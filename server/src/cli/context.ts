import { pino } from 'pino';

import type { Config } from '../config.js';
import { openDatabase, type Database } from '../database/client.js';

/** What the commands use of the process. Tests pass their own. */
export interface CliContext {
  /** Called only by a command that needs the database, so help works without a configuration. */
  loadConfig: () => Config;
  /** The base of relative paths. */
  workingDirectory: string;
  printOutput: (text: string) => void;
  printError: (text: string) => void;
  readPassword: () => Promise<string>;
}

/** Runs `run` on a connection pool that closes afterward. */
export async function runWithDatabase<Result>(
  context: CliContext,
  run: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = openDatabase(context.loadConfig().databaseUrl, pino({ level: 'silent' }));
  try {
    return await run(database);
  } finally {
    await database.$client.end();
  }
}

export function runInTransaction<Result>(
  context: CliContext,
  run: (database: Database) => Promise<Result>,
): Promise<Result> {
  return runWithDatabase(context, (database) => database.transaction(run));
}
