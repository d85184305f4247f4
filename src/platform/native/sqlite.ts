import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteAdapter, SqlValue } from '../coreAdapters';

export const sqlite: SqliteAdapter = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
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
