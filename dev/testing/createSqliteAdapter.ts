import { noop } from 'es-toolkit/function/noop';
import LibsqlDatabase from 'libsql';

import type { SqliteAdapter, SqlValue } from '../../src/platform/coreAdapters';

export interface TestSqliteAdapter extends SqliteAdapter {
  /** While set, every statement that adds or changes a row fails as it does on a full disk. */
  isDiskFull: boolean;
  /** Rolls back open transactions. No later statement on the current connections runs or returns. */
  abandonConnections(): void;
}

/** Real SQLite in memory. A file outlives its connections, so a test can restart the app on it. */
export function createSqliteAdapter(): TestSqliteAdapter {
  const databases = new Map<string, LibsqlDatabase.Database>();
  let processIndex = 0;

  const adapter: TestSqliteAdapter = {
    isDiskFull: false,
    abandonConnections() {
      processIndex += 1;
      for (const database of databases.values()) {
        if (database.inTransaction) database.exec('ROLLBACK');
      }
    },
    async openDatabase(fileName) {
      const database = databases.get(fileName) ?? new LibsqlDatabase(':memory:');
      databases.set(fileName, database);
      const ownerProcessIndex = processIndex;
      let isClosed = false;

      function assertUsable(sql: string): void {
        if (isClosed) throw new Error(`The connection to ${fileName} is closed`);
        if (adapter.isDiskFull && /^\s*(with\b[^;]*\binsert|insert|update)/i.test(sql)) {
          throw new Error('database or disk is full');
        }
      }

      return {
        async executeScript(sql) {
          if (processIndex !== ownerProcessIndex) return new Promise(noop);
          assertUsable(sql);
          database.exec(sql);
        },
        async executeStatement(sql, parameters) {
          if (processIndex !== ownerProcessIndex) return new Promise(noop);
          assertUsable(sql);
          const statement = database.prepare(sql);
          if (statement.columns().length > 0)
            return statement.raw().all(parameters) as SqlValue[][];
          statement.run(parameters);
          return [];
        },
        async close() {
          isClosed = true;
        },
      };
    },
  };
  return adapter;
}
