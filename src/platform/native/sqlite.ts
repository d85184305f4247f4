import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteAdapter, SqlValue } from '../coreAdapters';

export const sqlite: SqliteAdapter = {
  async openDatabase(fileName) {
    // Android closes a shared connection as soon as any handle to it is garbage-collected.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      executeScript: (sql) => database.execAsync(sql),
      async executeStatement(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
};
