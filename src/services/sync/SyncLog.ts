import { noop } from 'es-toolkit/function/noop';
import { createStore } from 'zustand/vanilla';

import { MAX_LOG_ENTRY_COUNT } from '../../constants/config';
import type { Database } from '../../database/Database';
import { insertLogEntry, selectLogEntries, type LogEntry } from '../../database/logTable';

/** The last `MAX_LOG_ENTRY_COUNT` sync events, newest first. */
export class SyncLog {
  readonly store = createStore<{ entries: LogEntry[] }>(() => ({ entries: [] }));

  constructor(
    private readonly database: Database,
    private readonly getCurrentTime: () => Date,
  ) {}

  async load(): Promise<void> {
    this.store.setState({ entries: await this.database.runQuery(selectLogEntries) });
  }

  addEntry(level: LogEntry['level'], message: string): void {
    const { entries } = this.store.getState();
    const id = (entries[0]?.id ?? 0) + 1;
    const entry = { id, at: this.getCurrentTime().toISOString(), level, message };
    this.store.setState({ entries: [entry, ...entries].slice(0, MAX_LOG_ENTRY_COUNT) });
    // On a full disk the entry stays in memory. Logging must not fail the logged operation.
    this.database.runTransaction((runner) => insertLogEntry(runner, entry)).catch(noop);
  }
}
