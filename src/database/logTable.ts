import { desc, lte } from 'drizzle-orm';

import { MAX_LOG_ENTRY_COUNT } from '../constants/config';
import type { QueryRunner } from './Database';
import { logEntries } from './schema';

export type LogEntry = typeof logEntries.$inferSelect;

/** Returns the entries, newest first. */
export function selectLogEntries(runner: QueryRunner): Promise<LogEntry[]> {
  return runner.select().from(logEntries).orderBy(desc(logEntries.id));
}

export async function insertLogEntry(runner: QueryRunner, entry: LogEntry): Promise<void> {
  await runner.insert(logEntries).values(entry);
  await runner.delete(logEntries).where(lte(logEntries.id, entry.id - MAX_LOG_ENTRY_COUNT));
}
